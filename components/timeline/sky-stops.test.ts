import { computeSkyStops } from './sky-stops';

const DAY_START_MS = Date.parse('2027-06-21T00:00:00.000Z');

function createInterval([startHour, endHour]: [number, number]) {
  return {
    start: new Date(DAY_START_MS + startHour * 3_600_000).toISOString(),
    end: new Date(DAY_START_MS + endHour * 3_600_000).toISOString(),
  };
}

function computeStops(hours: { daylight: [number, number][]; civilLight: [number, number][] }) {
  return computeSkyStops({
    day: createInterval([0, 24]),
    daylightIntervals: hours.daylight.map(createInterval),
    civilLightIntervals: hours.civilLight.map(createInterval),
  });
}

function getLevelSequence(stops: ReturnType<typeof computeStops>) {
  return stops
    .map(({ level }) => level)
    .filter((level, index, levels) => level !== levels[index - 1]);
}

describe('computeSkyStops', () => {
  it('passes through twilight at both ends of an ordinary day', () => {
    const stops = computeStops({ daylight: [[7, 17]], civilLight: [[6.5, 17.5]] });

    expect(getLevelSequence(stops)).toEqual(['night', 'twilight', 'daylight', 'twilight', 'night']);
  });

  it('centers the twilight color between civil dawn and sunrise', () => {
    const stops = computeStops({ daylight: [[7, 17]], civilLight: [[6.5, 17.5]] });

    expect(stops.find(({ level }) => level === 'twilight')?.offset).toBeCloseTo(6.75 / 24);
  });

  it('is daylight from edge to edge on a polar day', () => {
    expect(computeStops({ daylight: [[0, 24]], civilLight: [[0, 24]] })).toEqual([
      { offset: 0, level: 'daylight' },
      { offset: 1, level: 'daylight' },
    ]);
  });

  it('is night from edge to edge on a polar night', () => {
    expect(getLevelSequence(computeStops({ daylight: [], civilLight: [] }))).toEqual(['night']);
  });

  it('shows midday twilight when the sun does not rise', () => {
    const stops = computeStops({ daylight: [], civilLight: [[10, 14]] });

    expect(getLevelSequence(stops)).toEqual(['night', 'twilight', 'night']);
  });

  it('starts in daylight when sunset comes after midnight', () => {
    const stops = computeStops({
      daylight: [
        [0, 0.1],
        [3, 24],
      ],
      civilLight: [[0, 24]],
    });

    expect(getLevelSequence(stops)).toEqual(['daylight', 'twilight', 'daylight']);
  });

  it('keeps offsets ascending when a segment is shorter than its fades', () => {
    const stops = computeStops({ daylight: [[11.9, 12.1]], civilLight: [[11.8, 12.2]] });

    const offsets = stops.map(({ offset }) => offset);
    expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
  });
});
