import { getNoise } from './noise';

export interface Pine {
  x: number;
  baseY: number;
  height: number;
}

interface PineRow {
  startX: number;
  endX: number;
  baseY: number;
  /** The mean distance between trunks. */
  spacing: number;
  /** The height of the tallest possible tree at `x`. */
  getMaxHeight: (x: number) => number;
  seed: number;
}

const HALF_WIDTH_RATIO = 0.23;
const NOTCH_RATIO = 0.5;
const MIN_HEIGHT_RATIO = 0.55;
const MIN_TIER_COUNT = 4;
const HEIGHT_PER_EXTRA_TIER = 32;

/** A closed silhouette with drooping tiers of branches. Taller trees have more tiers. */
export function createPinePath({ x, baseY, height }: Pine): string {
  const tierCount = MIN_TIER_COUNT + Math.floor(height / HEIGHT_PER_EXTRA_TIER);
  const tierHeight = height / tierCount;
  const apexY = baseY - height;

  const createSide = (direction: 1 | -1): string[] =>
    Array.from({ length: tierCount }, (_, tierIndex) => {
      const variation = 0.85 + 0.3 * getNoise(tierIndex, Math.round(x) * direction);
      const reach = (height * HALF_WIDTH_RATIO * variation * (tierIndex + 1.4)) / tierCount;
      const tipY = apexY + tierHeight * (tierIndex + 1);
      return [
        formatPoint(x + direction * reach, tipY),
        formatPoint(x + direction * reach * NOTCH_RATIO, tipY - tierHeight * 0.12),
      ];
    }).flat();

  const outline = [formatPoint(x, apexY), ...createSide(1), ...createSide(-1).reverse()];
  return `M${outline.join('L')}Z`;
}

/** One path for a whole row of trees, which is cheaper to mount than a node for each. */
export function createPineRowPath(row: PineRow): string {
  const { startX, endX, baseY, spacing, getMaxHeight, seed } = row;
  const treeCount = Math.floor((endX - startX) / spacing) + 1;
  return Array.from({ length: treeCount }, (_, index) => {
    const x = startX + spacing * (index + 0.7 * (getNoise(index, seed) - 0.5));
    const heightRatio = MIN_HEIGHT_RATIO + (1 - MIN_HEIGHT_RATIO) * getNoise(index, seed + 1);
    return createPinePath({ x, baseY, height: getMaxHeight(x) * heightRatio });
  }).join('');
}

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
