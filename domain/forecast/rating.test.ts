import { computeRatingParts } from '@/domain/forecast/rating';
import type { Period, Syzygy } from '@/domain/forecast/types';

const DISTANT_SYZYGY: Syzygy = { kind: 'new', offsetDays: 7 };

function createInstant(time: string) {
  return `2027-11-12T${time}:00.000Z`;
}

function createPeriod(startTime: string, endTime: string): Period {
  const [start, end] = [createInstant(startTime), createInstant(endTime)];
  const centerTime = new Date((Date.parse(start) + Date.parse(end)) / 2).toISOString();
  return { kind: 'minor', centerEvent: 'rise', start, centerTime, end, inDaylight: false };
}

function ratePeriods(periods: Period[], sunriseTime = '07:00', sunsetTime = '17:00') {
  return computeRatingParts(DISTANT_SYZYGY, periods, {
    sunrises: [createInstant(sunriseTime)],
    sunsets: [createInstant(sunsetTime)],
  });
}

describe('computeRatingParts', () => {
  it.each([
    [0, 2],
    [1.5, 2],
    [-1.5, 2],
    [1.501, 1],
    [-3.5, 1],
    [3.501, 0],
  ])('gives a syzygy offset of %d days %d phase points', (offsetDays, expected) => {
    const parts = computeRatingParts({ kind: 'full', offsetDays }, [], {
      sunrises: [],
      sunsets: [],
    });
    expect(parts.phase).toBe(expected);
  });

  it('counts a one-minute overlap', () => {
    expect(ratePeriods([createPeriod('05:01', '06:01')]).overlap).toBe(1);
  });

  it('ignores windows that only touch', () => {
    const periods = [createPeriod('05:00', '06:00'), createPeriod('18:00', '19:00')];
    expect(ratePeriods(periods).overlaps).toEqual([]);
  });

  it('gives 1 point to a period that meets both sunrise and sunset', () => {
    expect(ratePeriods([createPeriod('11:30', '12:30')], '11:00', '13:00')).toMatchObject({
      overlap: 1,
      overlapEvents: ['sunrise', 'sunset'],
    });
  });

  describe('with three overlapping periods', () => {
    const periods = [
      createPeriod('05:30', '06:30'),
      createPeriod('07:30', '08:30'),
      createPeriod('12:00', '13:00'),
      createPeriod('16:30', '17:30'),
    ];

    it('caps overlap points at 2', () => {
      expect(ratePeriods(periods).overlap).toBe(2);
    });

    it('lists every match', () => {
      expect(ratePeriods(periods).overlaps).toEqual([
        { periodIndex: 0, sunEvent: 'sunrise', sunEventTime: createInstant('07:00') },
        { periodIndex: 1, sunEvent: 'sunrise', sunEventTime: createInstant('07:00') },
        { periodIndex: 3, sunEvent: 'sunset', sunEventTime: createInstant('17:00') },
      ]);
    });
  });
});
