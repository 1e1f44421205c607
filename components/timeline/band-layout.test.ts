import * as fc from 'fast-check';

import type { Period, PeriodKind } from '@/domain/forecast/types';
import { MS_PER_HOUR, toEpochMs, toIsoInstant } from '@/domain/time/instant';

import { computeBandLayouts, MIN_TIMELINE_WIDTH } from './band-layout';

const DAY = { start: '2027-11-12T00:00:00.000Z', end: '2027-11-13T00:00:00.000Z' };

function createPeriod(kind: PeriodKind, centerHour: number): Period {
  const centerMs = toEpochMs(DAY.start) + centerHour * MS_PER_HOUR;
  const halfLengthMs = kind === 'major' ? MS_PER_HOUR : MS_PER_HOUR / 2;
  return {
    kind,
    centerEvent: kind === 'major' ? 'overhead' : 'rise',
    centerTime: toIsoInstant(centerMs),
    start: toIsoInstant(centerMs - halfLengthMs),
    end: toIsoInstant(centerMs + halfLengthMs),
    inDaylight: false,
  };
}

describe('computeBandLayouts', () => {
  it('positions a band by its window', () => {
    const [layout] = computeBandLayouts([createPeriod('major', 7)], DAY);

    expect(layout?.band).toEqual({ start: 6 / 24, end: 8 / 24 });
  });

  it('clips a band that extends past the end of the day', () => {
    const [layout] = computeBandLayouts([createPeriod('major', 23.5)], DAY);

    expect(layout?.band).toEqual({ start: 22.5 / 24, end: 1 });
  });

  it.each([-0.4, 12, 24.4])('gives a minor at hour %d a 44 dp target', (centerHour) => {
    const layouts = computeBandLayouts([createPeriod('minor', centerHour)], DAY);

    const widths = layouts.map(({ target }) => (target.end - target.start) * MIN_TIMELINE_WIDTH);
    expect(widths).toEqual([expect.closeTo(44)]);
  });

  it('divides overlapping targets halfway between the centers', () => {
    const periods = [createPeriod('minor', 10), createPeriod('major', 12)];

    const [left, right] = computeBandLayouts(periods, DAY);

    expect(left?.target.end).toBeCloseTo(11 / 24);
    expect(right?.target.start).toBeCloseTo(11 / 24);
  });

  it('keeps targets ordered, disjoint and inside the day for any periods', () => {
    const periodArbitrary = fc
      .tuple(fc.constantFrom<PeriodKind>('major', 'minor'), fc.integer({ min: -29, max: 1469 }))
      .map(([kind, centerMinute]) => createPeriod(kind, centerMinute / 60));

    fc.assert(
      fc.property(fc.array(periodArbitrary, { maxLength: 6 }), (periods) => {
        const targets = computeBandLayouts(periods, DAY).map(({ target }) => target);
        const edges = [0, ...targets.flatMap(({ start, end }) => [start, end]), 1];
        expect(edges).toEqual([...edges].sort((first, second) => first - second));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
