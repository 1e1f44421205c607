import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/map/camera';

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
