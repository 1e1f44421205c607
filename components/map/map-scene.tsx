import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getCameraTransform, getScreenPoint, type Camera, type Size } from '@/domain/map/camera';
import type { MapFrame } from '@/domain/map/frame';
import type { Rectangle } from '@/domain/map/label-layout';
import type { Point } from '@/domain/map/projection';

import { MapCanvas } from './map-canvas';
import { MapPin } from './map-pin';

interface MapSceneProps {
  frame: MapFrame;
  liveCamera: SharedValue<Camera>;
  obstacles: Rectangle[];
  pinPoint: Point | null;
}

/** Midway through the zoom range, since Android drops a transform that scales below 1/300. */
const REFERENCE_ZOOM = 6;
const ORIGIN: Point = { x: 0, y: 0 };

/**
 * Shows `frame` as seen from `liveCamera`, through a fixed reference camera. The inner transform
 * commits together with each new frame, and the outer one does not depend on the frame. The two
 * threads therefore need no synchronization, and a redraw cannot make the map jump.
 */
export function MapScene({ frame, liveCamera, obstacles, pinPoint }: MapSceneProps): ReactElement {
  const [referenceCamera] = useState({ ...frame.camera, zoom: REFERENCE_ZOOM });
  const liveStyle = useAnimatedStyle(() => ({
    transform: getCameraTransform(referenceCamera, liveCamera.get()),
  }));
  const frameStyle = { transform: getCameraTransform(frame.camera, referenceCamera) };

  return (
    <>
      <Animated.View style={[styles.layer, liveStyle]}>
        <View style={[styles.layer, frameStyle]}>
          <MapCanvas frame={frame} obstacles={obstacles} pinPoint={pinPoint} />
        </View>
      </Animated.View>
      {pinPoint && (
        <TrackingPin pinPoint={pinPoint} liveCamera={liveCamera} viewport={frame.viewport} />
      )}
    </>
  );
}

interface TrackingPinProps {
  pinPoint: Point;
  liveCamera: SharedValue<Camera>;
  viewport: Size;
}

/** Follows the map without scaling with it. */
function TrackingPin({ pinPoint, liveCamera, viewport }: TrackingPinProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenPoint(pinPoint, liveCamera.get(), viewport);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.layer, positionStyle]}>
      <MapPin tip={ORIGIN} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
