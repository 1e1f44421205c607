/** The distance from the horizon to the zenith, as a fraction of the sky's height. */
const AMPLITUDE = 0.33;

/**
 * The vertical position of `altitude` degrees: 0 at the top, 0.5 at the horizon. The sine keeps
 * the curve smooth where the moon passes through the zenith.
 */
export function projectAltitude(altitude: number): number {
  return 0.5 - AMPLITUDE * Math.sin((altitude * Math.PI) / 180);
}

/** The vertical position of the curve through `altitudes` at `position` (0 to 1) along the day. */
export function getCurvePosition(altitudes: number[], position: number): number {
  const exactIndex = position * (altitudes.length - 1);
  const before = projectAltitude(altitudes[Math.floor(exactIndex)] ?? 0);
  const after = projectAltitude(altitudes[Math.ceil(exactIndex)] ?? 0);
  return before + (after - before) * (exactIndex % 1);
}

/** A polyline through the evenly spaced `altitudes`, across a `width` by `height` box. */
export function createAltitudePath(altitudes: number[], width: number, height: number): string {
  const points = altitudes.map((altitude, index) => {
    const x = (index / (altitudes.length - 1)) * width;
    return `${x.toFixed(1)} ${(projectAltitude(altitude) * height).toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}
