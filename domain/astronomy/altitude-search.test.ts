import { findCrossings, scanAltitude } from '@/domain/astronomy/altitude-search';
import { MS_PER_MINUTE } from '@/domain/time/instant';

const INTERVAL = { start: 0, end: 120 * MS_PER_MINUTE };

function scanCurve(computeDegrees: (minutes: number) => number) {
  return scanAltitude((epochMs) => computeDegrees(epochMs / MS_PER_MINUTE), INTERVAL, 10);
}

describe('scanAltitude', () => {
  it.each([
    [0.4, 0],
    [44.6, 45],
    [119.2, 119],
  ])('rounds a maximum at minute %d to minute %d', (peakMinutes, expectedMinutes) => {
    const profile = scanCurve((minutes) => -((minutes - peakMinutes) ** 2));
    expect(profile.maxima).toEqual([expectedMinutes * MS_PER_MINUTE]);
  });

  it('finds no extremum at the ends of a monotonic curve', () => {
    expect(scanCurve((minutes) => minutes).extrema).toEqual([]);
  });
});

describe('findCrossings', () => {
  it.each([
    [30.49, 30],
    [30.51, 31],
  ])('rounds a crossing at minute %d to minute %d', (crossingMinutes, expectedMinutes) => {
    const profile = scanCurve((minutes) => minutes - crossingMinutes);
    expect(findCrossings(profile, 0).ascending).toEqual([expectedMinutes * MS_PER_MINUTE]);
  });

  it('finds a grazing pair between two samples of the scan', () => {
    const profile = scanCurve((minutes) => 4 - (minutes - 45) ** 2);
    expect(findCrossings(profile, 0).intervalsAbove).toEqual([
      { start: 43 * MS_PER_MINUTE, end: 47 * MS_PER_MINUTE },
    ]);
  });
});
