import { Body, Ecliptic, EclipticGeoMoon, GeoVector } from 'astronomy-engine';

import { findLunation } from '@/domain/astronomy/lunation';

/** The moon's elongation increases by this much in about 30 seconds. */
const TOLERANCE_DEGREES = 0.0042;

function computePhaseError(epochMs: number, expectedDegrees: number) {
  const date = new Date(epochMs);
  const phaseAngle = EclipticGeoMoon(date).lon - Ecliptic(GeoVector(Body.Sun, date, true)).elon;
  return Math.abs(((phaseAngle - expectedDegrees + 900) % 360) - 180);
}

describe('findLunation', () => {
  it.each([
    ['newMoon', 0],
    ['firstQuarter', 90],
    ['fullMoon', 180],
    ['lastQuarter', 270],
    ['nextNewMoon', 0],
  ] as const)('puts %s at %d° of astronomy-engine longitude, 1970 to 2100', (phase, degrees) => {
    const errors = Array.from({ length: 131 }, (_, yearIndex) =>
      computePhaseError(findLunation(Date.UTC(1970 + yearIndex, yearIndex % 12))[phase], degrees),
    );
    expect(Math.max(...errors)).toBeLessThan(TOLERANCE_DEGREES);
  });

  it('starts a lunation at the instant of its new moon', () => {
    const { newMoon } = findLunation(Date.UTC(2027, 10, 12));
    expect(findLunation(newMoon).newMoon).toBe(newMoon);
    expect(findLunation(newMoon - 1).nextNewMoon).toBe(newMoon);
  });
});
