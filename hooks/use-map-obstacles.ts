import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Rectangle } from '@/domain/map/label-layout';

/** Returns the bounds of the controls over the map, and a function that measures one of them. */
export function useMapObstacles(): [Rectangle[], (key: string, event: LayoutChangeEvent) => void] {
  const [boundsByKey, setBoundsByKey] = useState<Record<string, Rectangle>>({});

  function measureObstacle(key: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    setBoundsByKey((previous) => ({ ...previous, [key]: layout }));
  }

  return [Object.values(boundsByKey), measureObstacle];
}
