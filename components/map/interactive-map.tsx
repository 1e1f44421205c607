import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import type { Coordinates } from '@/domain/location/place';
import {
  createCamera,
  getCenterPoint,
  getMinZoom,
  getPinCoordinates,
  type Size,
} from '@/domain/map/camera';
import { projectCoordinates } from '@/domain/map/projection';
import { MAX_VIEW_ZOOM } from '@/domain/map/tile';
import { useMapCamera } from '@/hooks/use-map-camera';
import { useMapFrame } from '@/hooks/use-map-frame';
import { useMapObstacles } from '@/hooks/use-map-obstacles';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { MapAttribution } from './map-attribution';
import { MapScaleBar } from './map-scale-bar';
import { MapScene } from './map-scene';

interface InteractiveMapProps {
  viewport: Size;
  /** Null starts at the world. */
  initialCenter: Coordinates | null;
  pin: Coordinates | null;
  onDropPin(coordinates: Coordinates): void;
  onError(): void;
}

/** Leaves a drawn margin to pan into. Android's bitmap for it is about 25 MB on a large phone. */
const CANVAS_SCALE = 1.6;

/** Fills a parent of the size `viewport`. */
export function InteractiveMap(props: InteractiveMapProps): ReactElement {
  const { viewport, initialCenter, pin, onDropPin, onError } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [obstacles, measureObstacle] = useMapObstacles();
  const { liveCamera, settledCamera, gesture, zoomBy } = useMapCamera({
    initialCamera: createCamera(initialCenter, viewport),
    viewport,
    onTap: (screenPoint, camera) => onDropPin(getPinCoordinates(screenPoint, camera, viewport)),
  });
  const frame = useMapFrame({
    camera: settledCamera,
    viewport,
    canvasScale: CANVAS_SCALE,
    onError,
  });
  const centerPoint = getCenterPoint(viewport);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label="Map" collapsable={false} style={styles.surface}>
          {frame ? (
            <>
              <MapScene
                frame={frame}
                liveCamera={liveCamera}
                obstacles={obstacles}
                pinPoint={pin && projectCoordinates(pin)}
              />
              <View onLayout={(event) => measureObstacle('crosshair', event)}>
                <Icon name="add" size={22} color="text" />
              </View>
            </>
          ) : (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
        </View>
      </GestureDetector>
      <MapScaleBar camera={settledCamera} onLayout={(event) => measureObstacle('scale', event)} />
      <View onLayout={(event) => measureObstacle('zoom', event)} style={styles.zoomButtons}>
        <IconButton
          icon="add"
          label="Zoom in"
          isDisabled={settledCamera.zoom >= MAX_VIEW_ZOOM}
          onPress={() => zoomBy(1, centerPoint)}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          isDisabled={settledCamera.zoom <= getMinZoom(viewport)}
          onPress={() => zoomBy(-1, centerPoint)}
        />
      </View>
      <View onLayout={(event) => measureObstacle('center', event)} style={styles.centerButton}>
        <Button
          label="Pin the center"
          icon="locate"
          variant="outlined"
          isCompact
          onPress={() => onDropPin(getPinCoordinates(centerPoint, liveCamera.get(), viewport))}
        />
      </View>
      <MapAttribution onLayout={(event) => measureObstacle('attribution', event)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  zoomButtons: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.xxl,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  centerButton: { position: 'absolute', left: spacing.md, bottom: spacing.xxl, maxWidth: '75%' },
}));
