import { MOON_RADIUS } from './moon-geometry';
import { getNoise } from './noise';
import { createPinePath, createPineRowPath } from './pine-geometry';

/** The scene is wider than any container, so it scales by height and loses only its sides. */
export const SCENE_WIDTH = 960;
export const SCENE_HEIGHT = 440;
export const CENTER_X = SCENE_WIDTH / 2;
export const HORIZON_Y = 304;
export const MOON_Y = 158;
/** The fraction of the scene's height that is above the moon. */
export const MOON_TOP_RATIO = (MOON_Y - MOON_RADIUS) / SCENE_HEIGHT;

/** The distance from the center to the tip of each wooded shore. */
const SHORE_GAP = 46;

export const HILLS_PATH =
  `M0 ${HORIZON_Y}V262Q90 236 190 258T350 266Q410 268 462 286Q490 294 520 284` +
  `Q590 256 660 262T810 252T960 260V${HORIZON_Y}Z`;

export const DISTANT_TREES_PATH = createPineRowPath({
  startX: 0,
  endX: SCENE_WIDTH,
  baseY: HORIZON_Y + 2,
  spacing: 4.5,
  getMaxHeight: (x) => Math.min(14 + Math.abs(x - CENTER_X) * 0.24, 50),
  seed: 11,
});

export const SHORE_TREES_PATH = [
  { startX: 4, endX: CENTER_X - SHORE_GAP, seed: 21 },
  { startX: CENTER_X + SHORE_GAP + 14, endX: SCENE_WIDTH, seed: 34 },
]
  .map((shore) =>
    createPineRowPath({
      ...shore,
      baseY: HORIZON_Y + 4,
      spacing: 13,
      getMaxHeight: (x) => Math.min((Math.abs(x - CENTER_X) - 14) * 0.68, 84),
    }),
  )
  .join('');

export const FOREGROUND_TREES_PATH = [
  { x: 60, baseY: 424, height: 215 },
  { x: 128, baseY: 428, height: 180 },
  { x: 182, baseY: 426, height: 262 },
  { x: 246, baseY: 430, height: 190 },
  { x: 300, baseY: 432, height: 244 },
  { x: 344, baseY: 440, height: 116 },
  { x: 628, baseY: 442, height: 96 },
  { x: 664, baseY: 436, height: 200 },
  { x: 722, baseY: 430, height: 168 },
  { x: 776, baseY: 426, height: 250 },
  { x: 846, baseY: 428, height: 186 },
  { x: 910, baseY: 424, height: 224 },
]
  .map(createPinePath)
  .join('');

export const FOREGROUND_BANKS_PATH =
  'M0 400Q250 400 340 422Q384 432 410 440H0Z M960 400Q730 402 640 426Q596 436 570 440H960Z';

/** Circles in one path, with a clear area around the moon. */
export function createStarsPath(starCount: number, radius: number, seed: number): string {
  return Array.from({ length: starCount }, (_, index) => ({
    x: Math.round(((index + getNoise(index, seed)) / starCount) * SCENE_WIDTH),
    y: Math.round(8 + getNoise(index, seed + 1) * 205),
  }))
    .filter(({ x, y }) => Math.hypot(x - CENTER_X, y - MOON_Y) > 84)
    .map(({ x, y }) => {
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${x} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
    })
    .join('');
}

/** The moon's reflection: glints that widen and separate toward the viewer. */
export const REFLECTION_PATH = Array.from({ length: 15 }, (_, index) => {
  const depth = index / 14;
  const halfWidth = (26 + 30 * depth) * (0.45 + 0.75 * getNoise(index, 52));
  const x = CENTER_X + (getNoise(index, 57) - 0.5) * (8 + 30 * depth);
  const y = HORIZON_Y + 5 + 62 * depth + 56 * depth ** 2;
  return createRipplePath(x, y, halfWidth, 2.2 + 3 * depth);
}).join('');

export const RIPPLES_PATH = Array.from({ length: 34 }, (_, index) => {
  const depth = getNoise(index, 61);
  const x = ((index + 0.5) / 34) * SCENE_WIDTH;
  return createRipplePath(x, HORIZON_Y + 14 + 104 * depth, 14 + 26 * depth, 1 + 1.2 * depth);
}).join('');

/** A horizontal lens shape that tapers to a point at each end. */
function createRipplePath(x: number, y: number, halfWidth: number, thickness: number): string {
  const left = `${x - halfWidth} ${y}`;
  const right = `${x + halfWidth} ${y}`;
  return `M${left}Q${x} ${y - thickness} ${right}Q${x} ${y + thickness} ${left}Z`;
}
