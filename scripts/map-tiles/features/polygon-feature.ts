import { getTileZoom, MAX_VIEW_ZOOM, MIN_VIEW_ZOOMS, TILE_ZOOMS } from '@/domain/map/tile';

import { getViewZoomForSize, type Polygon } from '../geometry';
import type { MapFeature } from '../map-feature';

/** A polygon enters the first tile zoom that starts with it at least `minSideDp` wide. */
export function createPolygonFeature(
  layer: 'land' | 'lakes',
  polygon: Polygon,
  minSideDp: number,
): MapFeature {
  const viewZoom = getViewZoomForSize(polygon, minSideDp);
  const minTileZoom =
    TILE_ZOOMS.find((zoom) => MIN_VIEW_ZOOMS[zoom] >= viewZoom) ?? getTileZoom(MAX_VIEW_ZOOM);
  return { layer, geometry: { type: 'Polygon', coordinates: polygon }, minTileZoom };
}
