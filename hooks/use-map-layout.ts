import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/map/camera';
import type { Rectangle } from '@/domain/map/label-layout';

/** Returns the measured size of the map, null at first, and the `onLayout` that measures it. */
export function useMapViewport(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [viewport, setViewport] = useState<Size | null>(null);

  function measureViewport({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen measures as empty, for which no zoom is defined.
    if (width > 0 && height > 0) setViewport({ width, height });
  }

  return [viewport, measureViewport];
}

/** Returns the bounds of the controls over the map, and a function that measures one of them. */
export function useMapObstacles(): [Rectangle[], (key: string, event: LayoutChangeEvent) => void] {
  const [boundsByKey, setBoundsByKey] = useState<Record<string, Rectangle>>({});

  function measureObstacle(key: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    setBoundsByKey((previous) => ({ ...previous, [key]: layout }));
  }

  return [Object.values(boundsByKey), measureObstacle];
}
