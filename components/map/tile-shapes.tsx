import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { TILE_FILL_RULE, TILE_LAYERS, type Tile, type TileLayer } from '@/domain/map/tile';
import { useMapColors } from '@/hooks/use-map-colors';
import type { MapColors } from '@/styles/map-colors';

/** `width` and `dashes` are in dp. */
interface LayerStyle {
  fill?: keyof MapColors;
  stroke: keyof MapColors;
  width: number;
  dashes?: number[];
}

const LAYER_STYLES: Record<TileLayer, LayerStyle> = {
  land: { fill: 'land', stroke: 'shoreline', width: 0.7 },
  counties: { stroke: 'border', width: 0.6, dashes: [3, 3] },
  rivers: { stroke: 'shoreline', width: 0.9 },
  lakes: { fill: 'water', stroke: 'shoreline', width: 0.7 },
  minorRoads: { stroke: 'road', width: 0.9 },
  majorRoads: { stroke: 'road', width: 1.7 },
  states: { stroke: 'border', width: 0.9 },
  countries: { stroke: 'border', width: 1.2 },
};

interface TileShapesProps {
  paths: Tile['paths'];
  /** In dp per tile unit. */
  scale: number;
}

/**
 * Divides stroke sizes by `scale`, since with `vectorEffect="non-scaling-stroke"` Android copies
 * each path on every draw and resets the canvas matrix.
 */
export function TileShapes({ paths, scale }: TileShapesProps): ReactElement[] {
  const colors = useMapColors();
  return TILE_LAYERS.filter((layer) => paths[layer]).map((layer) => {
    const { fill, stroke, width, dashes } = LAYER_STYLES[layer];
    return (
      <Path
        key={layer}
        d={paths[layer]}
        fill={fill ? colors[fill] : 'none'}
        fillRule={TILE_FILL_RULE}
        stroke={colors[stroke]}
        strokeWidth={width / scale}
        strokeDasharray={dashes?.map((length) => length / scale)}
        strokeLinejoin="bevel"
      />
    );
  });
}
