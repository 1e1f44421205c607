import { createIlluminatedPath, createShadowPath, getIlluminatedFraction } from './moon-geometry';

const RADIUS = 50;

/** The left and right x coordinates of the region on the disk's horizontal diameter. */
function getHorizontalExtent(path: string) {
  const [limb = 0, terminator = 0] = [...path.matchAll(/A(\S+) \S+ 0 0 ([01]) 0 (-?)/g)].map(
    ([, radiusX, sweepFlag, endSign]) => {
      const isClockwise = sweepFlag === '1';
      const isDownward = endSign === '';
      return isClockwise === isDownward ? Number(radiusX) : 0 - Number(radiusX);
    },
  );
  return [Math.min(limb, terminator), Math.max(limb, terminator)];
}

describe('createIlluminatedPath', () => {
  it.each([
    ['nothing at new moon', 0, [50, 50]],
    ['the right edge of a waxing crescent', 60, [25, 50]],
    ['the right half at first quarter', 90, [0, 50]],
    ['all but the left edge of a waxing gibbous', 120, [-25, 50]],
    ['the whole disk at full moon', 180, [-50, 50]],
    ['all but the right edge of a waning gibbous', 240, [-50, 25]],
    ['the left half at last quarter', 270, [-50, 0]],
    ['the left edge of a waning crescent', 300, [-50, -25]],
  ])('covers %s', (_description, phaseAngle, expectedExtent) => {
    expect(getHorizontalExtent(createIlluminatedPath(phaseAngle, RADIUS))).toEqual(expectedExtent);
  });
});

describe('createShadowPath', () => {
  it.each([
    [0, [-50, 50]],
    [60, [-50, 25]],
    [240, [25, 50]],
  ])('covers the rest of the disk at %d degrees', (phaseAngle, expectedExtent) => {
    expect(getHorizontalExtent(createShadowPath(phaseAngle, RADIUS))).toEqual(expectedExtent);
  });
});

describe('getIlluminatedFraction', () => {
  it.each([
    [0, 0],
    [90, 0.5],
    [180, 1],
    [300, 0.25],
  ])('at %d degrees is %d', (phaseAngle, expectedFraction) => {
    expect(getIlluminatedFraction(phaseAngle)).toBeCloseTo(expectedFraction);
  });
});
