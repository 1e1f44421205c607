import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';
import { MS_PER_DAY } from '@/domain/time/instant';
import referenceDays from '@/tests/fixtures/forecast-days.json';

// docs/forecast.md describes the fixture, its margins and these tolerances.
const TIME_TOLERANCE_MS = 60_000;
const ILLUMINATION_TOLERANCE = 0.005;
const PHASE_AGE_TOLERANCE_DAYS = 0.05;
const PHASE_ANGLE_TOLERANCE_DEGREES = 0.01;

const cases = referenceDays.map((expected) => ({
  label: `${expected.date} at ${expected.lat}, ${expected.lon} (${expected.name})`,
  expected,
  actual: computeDayForecast(expected),
}));
type ReferenceCase = (typeof cases)[number];

const stableCases = cases.filter(
  ({ expected }) => expected.grazingMarginDegrees >= 0.02 && Math.abs(expected.lat) <= 85,
);
const eventCases = stableCases.filter(({ expected }) => expected.dayEdgeMarginSeconds > 60);
const ratingCases = stableCases.filter(({ expected }) => expected.ratingMarginSeconds > 90);

function findMismatches(candidates: ReferenceCase[], isMatch: (entry: ReferenceCase) => boolean) {
  return candidates.filter((entry) => !isMatch(entry)).map(({ label }) => label);
}

function matchInstants(actual: string[], expected: string[], toleranceMs = TIME_TOLERANCE_MS) {
  return (
    actual.length === expected.length &&
    actual.every(
      (instant, index) =>
        Math.abs(Date.parse(instant) - Date.parse(expected[index] ?? '')) <= toleranceMs,
    )
  );
}

describe('computeDayForecast against the JPL DE421 reference', () => {
  it('compares 610 days, 539 of them for events and 536 for the rating', () => {
    expect([cases.length, eventCases.length, ratingCases.length]).toEqual([610, 539, 536]);
  });

  it('matches the start and end of each day', () => {
    const mismatches = findMismatches(cases, ({ actual, expected }) =>
      matchInstants([actual.day.start, actual.day.end], [expected.dayStart, expected.dayEnd], 0),
    );
    expect(mismatches).toEqual([]);
  });

  it.each([
    ['sunrises', 'sunrises'],
    ['sunsets', 'sunsets'],
    ['civilDawns', 'civilDawns'],
    ['civilDusks', 'civilDusks'],
    ['moonrises', 'moonrises'],
    ['moonsets', 'moonsets'],
    ['moonTransits', 'moonMaxima'],
    ['moonUnderfoots', 'moonMinima'],
  ] as const)('matches %s with no missed or extra event', (actualKey, expectedKey) => {
    const mismatches = findMismatches(eventCases, ({ actual, expected }) =>
      matchInstants(actual.events[actualKey], expected[expectedKey]),
    );
    expect(mismatches).toEqual([]);
  });

  it.each(['start', 'centerTime', 'end'] as const)('matches the %s of each period', (key) => {
    const mismatches = findMismatches(eventCases, ({ actual, expected }) =>
      matchInstants(
        actual.periods.map((period) => period[key]),
        expected.periods.map((period) => period[key]),
      ),
    );
    expect(mismatches).toEqual([]);
  });

  it.each(['kind', 'centerEvent', 'inDaylight'] as const)('matches %s of each period', (key) => {
    const mismatches = findMismatches(eventCases, ({ actual, expected }) =>
      actual.periods.every((period, index) => period[key] === expected.periods[index]?.[key]),
    );
    expect(mismatches).toEqual([]);
  });

  it('matches whether the day starts in daylight', () => {
    const mismatches = findMismatches(
      eventCases,
      ({ actual, expected }) =>
        (actual.daylightIntervals[0]?.start === actual.day.start) ===
        expected.isSunAboveHorizonAtDayStart,
    );
    expect(mismatches).toEqual([]);
  });

  it('matches the rating and its parts', () => {
    const mismatches = findMismatches(
      ratingCases,
      ({ actual, expected }) =>
        actual.rating === expected.rating &&
        actual.ratingParts.phase === expected.phasePoints &&
        actual.ratingParts.overlap === expected.overlapPoints,
    );
    expect(mismatches).toEqual([]);
  });

  it.each([
    ['illumination', 'illumination', ILLUMINATION_TOLERANCE],
    ['phaseAge', 'phaseAgeDays', PHASE_AGE_TOLERANCE_DAYS],
    ['phaseAngle', 'phaseAngleDegrees', PHASE_ANGLE_TOLERANCE_DEGREES],
  ] as const)('matches %s', (actualKey, expectedKey, tolerance) => {
    const mismatches = findMismatches(
      cases,
      ({ actual, expected }) => Math.abs(actual[actualKey] - expected[expectedKey]) <= tolerance,
    );
    expect(mismatches).toEqual([]);
  });

  it('matches the nearest syzygy', () => {
    const mismatches = findMismatches(cases, ({ actual: { nearestSyzygy }, expected }) => {
      const actualMs = Date.parse(expected.localNoon) + nearestSyzygy.offsetDays * MS_PER_DAY;
      return (
        nearestSyzygy.kind === expected.nearestSyzygy.kind &&
        Math.abs(actualMs - Date.parse(expected.nearestSyzygy.time)) <= TIME_TOLERANCE_MS
      );
    });
    expect(mismatches).toEqual([]);
  });
});
