import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Rect } from 'react-native-svg';

import { getScreenPoint } from '@/domain/map/camera';
import type { MapFrame } from '@/domain/map/frame';
import { placeLabels, type Rectangle } from '@/domain/map/label-layout';
import type { Point } from '@/domain/map/projection';
import { getTileZoom, TILE_BUFFER, TILE_EXTENTS } from '@/domain/map/tile';
import { useMapColors } from '@/hooks/use-map-colors';

import { MapLabels } from './map-labels';
import { getPinBounds } from './map-pin';
import { TileShapes } from './tile-shapes';

interface MapCanvasProps {
  frame: MapFrame;
  /** The bounds of the controls, which labels avoid. */
  obstacles: Rectangle[];
  /** The pin's world point, which labels avoid. */
  pinPoint: Point | null;
}

/** Neighboring tiles overlap by this many tile units, so that antialiasing leaves no seam. */
const TILE_OVERLAP = TILE_BUFFER / 2;

/** Draws `frame` in one SVG view, centered on a parent of the viewport's size. */
export function MapCanvas({ frame, obstacles, pinPoint }: MapCanvasProps): ReactElement {
  const colors = useMapColors();
  const clipId = useId();
  const { camera, viewport, canvas, tiles } = frame;
  const left = (viewport.width - canvas.width) / 2;
  const top = (viewport.height - canvas.height) / 2;
  const clipSize = TILE_EXTENTS[getTileZoom(camera.zoom)] + 2 * TILE_OVERLAP;
  const pinBounds = pinPoint ? [getPinBounds(getScreenPoint(pinPoint, camera, viewport))] : [];

  return (
    <View
      aria-hidden
      testID={`map-canvas-zoom-${Math.round(camera.zoom)}`}
      style={[styles.canvas, { left, top, backgroundColor: colors.water }]}
    >
      <Svg {...canvas} viewBox={`${left} ${top} ${canvas.width} ${canvas.height}`}>
        <Defs>
          {/* Android caches a ClipPath's geometry and ignores prop changes, so `key` remounts it. */}
          <ClipPath key={clipSize} id={clipId}>
            <Rect x={-TILE_OVERLAP} y={-TILE_OVERLAP} width={clipSize} height={clipSize} />
          </ClipPath>
        </Defs>
        {tiles.map(({ key, x, y, scale, tile }) => (
          <G key={key} transform={`translate(${x} ${y}) scale(${scale})`}>
            <G clipPath={`url(#${clipId})`}>
              <TileShapes paths={tile.paths} scale={scale} />
            </G>
          </G>
        ))}
        <MapLabels labels={placeLabels(frame, [...obstacles, ...pinBounds])} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute', pointerEvents: 'none' } });
