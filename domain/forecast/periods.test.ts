import { buildPeriods } from '@/domain/forecast/periods';
import { containsInstant } from '@/domain/time/epoch-interval';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/instant';

const DAY = { start: 0, end: MS_PER_DAY };
const DAYLIGHT = { start: 7 * MS_PER_HOUR, end: 17 * MS_PER_HOUR };
const NO_EVENTS = { overhead: [], underfoot: [], rise: [], set: [] };

function computeSunAltitude(epochMs: number) {
  return containsInstant(DAYLIGHT, epochMs) ? 1 : -1;
}

describe('buildPeriods', () => {
  it('keeps the full window of a period centered on the previous day', () => {
    expect(
      buildPeriods({ ...NO_EVENTS, overhead: [-59 * MS_PER_MINUTE] }, computeSunAltitude, DAY),
    ).toMatchObject([
      { kind: 'major', start: '1969-12-31T22:01:00.000Z', end: '1970-01-01T00:01:00.000Z' },
    ]);
  });

  it('omits periods that only touch the day', () => {
    const events = { ...NO_EVENTS, underfoot: [-MS_PER_HOUR], set: [DAY.end + MS_PER_HOUR / 2] };
    expect(buildPeriods(events, computeSunAltitude, DAY)).toEqual([]);
  });

  it('takes daylight from the center of the period', () => {
    const events = {
      ...NO_EVENTS,
      rise: [DAYLIGHT.start - MS_PER_MINUTE],
      set: [DAYLIGHT.end - MS_PER_MINUTE],
    };
    const periods = buildPeriods(events, computeSunAltitude, DAY);
    expect(periods.map((period) => period.inDaylight)).toEqual([false, true]);
  });
});
