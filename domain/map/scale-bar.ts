import { getWorldSize, type Camera } from './camera';
import { unprojectPoint } from './projection';

interface ScaleBar {
  distance: number;
  /** In dp. */
  width: number;
}

const EQUATOR_LENGTHS = { mi: 24_901.461, km: 40_075.017 };

export type DistanceUnit = keyof typeof EQUATOR_LENGTHS;

/** Returns the longest round distance that fits in `maxWidth` at the camera's latitude. */
export function getScaleBar(camera: Camera, unit: DistanceUnit, maxWidth: number): ScaleBar {
  const latitudeRadians = (unprojectPoint(camera).lat * Math.PI) / 180;
  const parallelLength = EQUATOR_LENGTHS[unit] * Math.cos(latitudeRadians);
  const distancePerDp = parallelLength / getWorldSize(camera.zoom);
  const maxDistance = maxWidth * distancePerDp;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxDistance) ?? 1;
  const distance = multiplier * magnitude;
  return { distance, width: distance / distancePerDp };
}
