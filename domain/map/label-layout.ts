import type { Size } from './camera';
import type { MapFrame } from './frame';
import type { Point } from './projection';
import type { LabelKind, TileLabel } from './tile';

export type Rectangle = Point & Size;

/** In dp from the viewport's top left corner. */
export interface PlacedLabel {
  key: string;
  kind: LabelKind;
  text: string;
  textBounds: Rectangle;
  /** The position of a city or town; null for an area. */
  dot: Point | null;
}

interface LabelCandidate extends TileLabel {
  key: string;
}

export const LABEL_FONT_SIZES: Record<LabelKind, number> = {
  country: 12,
  state: 11,
  city: 13,
  lake: 12,
  town: 12,
  county: 10,
};

const UPPERCASE_KINDS: readonly LabelKind[] = ['country', 'state', 'county'];
const POINT_KINDS: readonly LabelKind[] = ['city', 'town'];
/** Upper estimates of the mean glyph width, in em, since SVG text cannot be measured in advance. */
const GLYPH_WIDTHS = { uppercase: 0.72, mixedCase: 0.6 };
const LINE_HEIGHT = 1.2;
const DOT_CLEARANCE = 4;
/** The offset in dp at which a lake's label clears a pin on its anchor. */
const LAKE_CLEARANCE = 24;
const LABEL_GAP = 6;
const EDGE_MARGIN = 4;

/** Places labels by priority. It omits one that cannot avoid the edges, `obstacles` and others. */
export function placeLabels(frame: MapFrame, obstacles: readonly Rectangle[]): PlacedLabel[] {
  const occupiedAreas = [...obstacles];
  const placedLabels: PlacedLabel[] = [];
  const isFree = (area: Rectangle): boolean =>
    isInside(area, frame.viewport) && !occupiedAreas.some((other) => isOverlapping(area, other));

  for (const { key, kind, text: name, x, y } of listCandidates(frame)) {
    const isPoint = POINT_KINDS.includes(kind);
    const dotBounds = expandRectangle({ x, y, width: 0, height: 0 }, DOT_CLEARANCE);
    const isUppercase = UPPERCASE_KINDS.includes(kind);
    const text = isUppercase ? name.toUpperCase() : name;
    const glyphWidth = isUppercase ? GLYPH_WIDTHS.uppercase : GLYPH_WIDTHS.mixedCase;
    const fontSize = LABEL_FONT_SIZES[kind];
    const size = { width: text.length * glyphWidth * fontSize, height: LINE_HEIGHT * fontSize };
    const textBounds = listPositions({ x, y }, size, kind).find(isFree);
    if (!textBounds || (isPoint && !isFree(dotBounds))) continue;

    placedLabels.push({ key, kind, text, textBounds, dot: isPoint ? { x, y } : null });
    occupiedAreas.push(expandRectangle(textBounds, LABEL_GAP));
    if (isPoint) occupiedAreas.push(dotBounds);
  }
  return placedLabels;
}

/** Returns the labels that are anchored in the viewport, with `x` and `y` converted to dp. */
function listCandidates({ camera, viewport, tiles }: MapFrame): LabelCandidate[] {
  return tiles
    .flatMap(({ key, x, y, scale, tile }) =>
      tile.labels
        .filter(({ minZoom }) => minZoom <= camera.zoom)
        .map((label) => ({
          ...label,
          key: `${key}/${label.x}/${label.y}/${label.kind}`,
          x: x + label.x * scale,
          y: y + label.y * scale,
        })),
    )
    .filter(({ x, y }) => isInside({ x, y, width: 0, height: 0 }, viewport))
    .sort((first, second) => first.minZoom - second.minZoom);
}

/** Returns the possible bounds of a text of `size`, in order of preference. */
function listPositions({ x, y }: Point, size: Size, kind: LabelKind): Rectangle[] {
  const centered = { x: x - size.width / 2, y: y - size.height / 2, ...size };
  const above = { ...centered, y: y - size.height - DOT_CLEARANCE };
  const below = { ...centered, y: y + DOT_CLEARANCE };
  const listSides = (clearance: number): Rectangle[] => [
    { ...centered, x: x + clearance },
    { ...centered, x: x - size.width - clearance },
  ];
  if (POINT_KINDS.includes(kind)) return [above, below, ...listSides(DOT_CLEARANCE)];
  const areaPositions = [centered, below, above, { ...below, y: below.y + size.height }];
  return kind === 'lake' ? [...areaPositions, ...listSides(LAKE_CLEARANCE)] : areaPositions;
}

function expandRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

function isInside({ x, y, width, height }: Rectangle, viewport: Size): boolean {
  return (
    x >= EDGE_MARGIN &&
    y >= EDGE_MARGIN &&
    x + width <= viewport.width - EDGE_MARGIN &&
    y + height <= viewport.height - EDGE_MARGIN
  );
}

export function isOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
