import { useEffect, useEffectEvent, useState } from 'react';

import type { Camera, Size } from '@/domain/map/camera';
import { listTilePlacements, type MapFrame } from '@/domain/map/frame';

import { useServices } from './use-services';

interface MapFrameOptions {
  camera: Camera;
  viewport: Size;
  /** The drawn area's side as a multiple of the viewport's. */
  canvasScale: number;
  onError(): void;
}

/** Loads the frame for `camera`. Returns the previous frame until then, or null at first. */
export function useMapFrame(options: MapFrameOptions): MapFrame | null {
  const { camera, viewport, canvasScale, onError } = options;
  const { x, y, zoom } = camera;
  const { tiles: tileService } = useServices();
  const [frame, setFrame] = useState<MapFrame | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const frameCamera = { x, y, zoom };
    const canvas = { width: viewport.width * canvasScale, height: viewport.height * canvasScale };
    const loads = listTilePlacements(frameCamera, viewport, canvas).map(async (placement) => ({
      ...placement,
      tile: await tileService.loadTile(placement.address),
    }));
    Promise.all(loads).then(
      (tiles) => isCurrent && setFrame({ camera: frameCamera, viewport, canvas, tiles }),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [tileService, x, y, zoom, viewport, canvasScale]);

  return frame;
}
