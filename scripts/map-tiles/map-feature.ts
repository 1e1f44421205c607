import type { Geometry } from 'geojson';

import type { LabelKind, TileLayer, TileZoom } from '@/domain/map/tile';

import type { Position } from './geometry';

/** Geometry in degrees, drawn in the tile zooms from `minTileZoom` to `maxTileZoom`, if set. */
export interface MapFeature {
  layer: TileLayer;
  geometry: Geometry;
  minTileZoom: TileZoom;
  maxTileZoom?: TileZoom;
}

export interface MapLabel {
  kind: LabelKind;
  text: string;
  position: Position;
  minViewZoom: number;
}

export interface MapContent {
  features: MapFeature[];
  labels: MapLabel[];
}
