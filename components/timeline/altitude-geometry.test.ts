import { createAltitudePath, getCurvePosition, projectAltitude } from './altitude-geometry';

describe('projectAltitude', () => {
  it('puts the horizon at half height', () => {
    expect(projectAltitude(0)).toBe(0.5);
  });

  it('puts the zenith near the top edge', () => {
    expect(projectAltitude(90)).toBeCloseTo(0.17);
  });
});

describe('getCurvePosition', () => {
  it('interpolates between two samples', () => {
    expect(getCurvePosition([-30, 30, 60], 0.25)).toBeCloseTo(0.5);
  });

  it('returns the last sample at the end of the day', () => {
    expect(getCurvePosition([-30, 30, 60], 1)).toBe(projectAltitude(60));
  });
});

describe('createAltitudePath', () => {
  it('spreads the samples across the full width', () => {
    expect(createAltitudePath([0, 90, -90], 200, 100)).toBe('M0.0 50.0L100.0 17.0L200.0 83.0');
  });
});
