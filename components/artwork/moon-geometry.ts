/** The radius of the moon in the coordinate system of its shapes, which is centered on it. */
export const MOON_RADIUS = 50;

/** The illuminated fraction of the disk, 0 to 1, at `phaseAngle` degrees. */
export function getIlluminatedFraction(phaseAngle: number): number {
  return (1 - Math.cos((phaseAngle * Math.PI) / 180)) / 2;
}

/**
 * The illuminated region at `phaseAngle` degrees (0 new, 180 full), as seen from the northern
 * hemisphere: a semicircular limb from top to bottom, closed by the elliptical terminator.
 */
export function createIlluminatedPath(phaseAngle: number, radius: number): string {
  const fraction = getIlluminatedFraction(phaseAngle);
  const isWaxing = phaseAngle % 360 < 180;
  const isGibbous = fraction > 0.5;
  const terminatorRadius = Number((radius * Math.abs(2 * fraction - 1)).toFixed(2));
  const limbSweep = isWaxing ? 1 : 0;
  const terminatorSweep = isWaxing === isGibbous ? 1 : 0;

  return [
    `M0 ${-radius}`,
    `A${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}`,
    `A${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}`,
    'Z',
  ].join('');
}

/** The unlit region, which has the shape of the illuminated region half a cycle later. */
export function createShadowPath(phaseAngle: number, radius: number): string {
  return createIlluminatedPath(phaseAngle + 180, radius);
}
