/**
 * A repeatable value in [0, 1) for `index` that looks random. Each `seed` gives an independent
 * sequence. Integer arithmetic keeps the result the same on every JavaScript engine.
 */
export function getNoise(index: number, seed: number): number {
  let hash = Math.imul(index + 1, 0x9e3779b1) ^ Math.imul(seed + 1, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35);
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}
