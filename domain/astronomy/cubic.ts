/** The polynomial c0 + c1 u + c2 u² + c3 u³, where u = (x - origin) / step. */
export interface Cubic {
  origin: number;
  step: number;
  c0: number;
  c1: number;
  c2: number;
  c3: number;
}

/**
 * Returns the cubic that takes `values[i]` at `origin + i * step`: Newton's forward difference
 * formula, expanded in powers of u.
 */
export function fitCubic(
  origin: number,
  step: number,
  values: readonly [number, number, number, number],
): Cubic {
  const [y0, y1, y2, y3] = values;
  const firstDifference = y1 - y0;
  const secondDifference = y2 - 2 * y1 + y0;
  const thirdDifference = y3 - 3 * y2 + 3 * y1 - y0;
  return {
    origin,
    step,
    c0: y0,
    c1: firstDifference - secondDifference / 2 + thirdDifference / 3,
    c2: (secondDifference - thirdDifference) / 2,
    c3: thirdDifference / 6,
  };
}

export function evaluateCubic(cubic: Cubic, x: number): number {
  const u = (x - cubic.origin) / cubic.step;
  return cubic.c0 + u * (cubic.c1 + u * (cubic.c2 + u * cubic.c3));
}
