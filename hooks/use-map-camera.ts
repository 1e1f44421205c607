import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { panCamera, zoomCamera, type Camera, type Size } from '@/domain/map/camera';
import type { Point } from '@/domain/map/projection';
import { durationsMs } from '@/styles/tokens';

interface MapCameraOptions {
  initialCamera: Camera;
  viewport: Size;
  onTap(screenPoint: Point, camera: Camera): void;
}

interface MapCamera {
  /** Changes on every frame of a gesture or an animation, without a render. */
  liveCamera: SharedValue<Camera>;
  /** The camera to draw. It changes once for each gesture or zoom step. */
  settledCamera: Camera;
  gesture: ComposedGesture;
  zoomBy(zoomDelta: number, focalPoint: Point): void;
}

const ZOOM_TRANSITION = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };
/** The maximum interval between the taps of a double tap. */
const DOUBLE_TAP_DELAY_MS = 250;
const TAP_TOLERANCE = 10;
const DOUBLE_TAP_TOLERANCE = 30;

export function useMapCamera({ initialCamera, viewport, onTap }: MapCameraOptions): MapCamera {
  const liveCamera = useSharedValue(initialCamera);
  /** The end value of the running animation, so that consecutive zoom steps accumulate. */
  const targetCamera = useSharedValue(initialCamera);
  const [settledCamera, setSettledCamera] = useState(initialCamera);

  const moveCamera = (camera: Camera): void => {
    'worklet';
    liveCamera.set(camera);
    targetCamera.set(camera);
  };

  const settleCamera = (): void => {
    'worklet';
    scheduleOnRN(setSettledCamera, targetCamera.get());
  };

  const zoomBy = (zoomDelta: number, focalPoint: Point): void => {
    const camera = zoomCamera(targetCamera.get(), zoomDelta, focalPoint, viewport);
    targetCamera.set(camera);
    // The wider of the two views stays drawn during the animation, so it covers the viewport.
    if (zoomDelta < 0) setSettledCamera(camera);
    liveCamera.set(withTiming({ ...camera }, ZOOM_TRANSITION, settleCamera));
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(TAP_TOLERANCE)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      moveCamera(panCamera(liveCamera.get(), { x: changeX, y: changeY }, viewport));
    })
    .onEnd(settleCamera);

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focalPoint = { x: focalX, y: focalY };
      moveCamera(zoomCamera(liveCamera.get(), Math.log2(scaleChange), focalPoint, viewport));
    })
    .onEnd(settleCamera);

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_TOLERANCE)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) zoomBy(1, { x, y });
    });

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(TAP_TOLERANCE)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) onTap({ x, y }, liveCamera.get());
    });

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  return { liveCamera, settledCamera, gesture, zoomBy };
}
