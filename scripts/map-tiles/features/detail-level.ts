import type { Bounds, Position } from '../geometry';

/** Limits the archive size: `high` in HIGH_DETAIL_REGIONS, `low` beyond POLAR_LATITUDE. */
export type DetailLevel = 'high' | 'medium' | 'low';

const HIGH_DETAIL_REGIONS: Record<string, Bounds> = {
  contiguousUsAndSouthernCanada: [-130, 24, -52, 52],
  southernAlaska: [-160, 54, -130, 63],
  europe: [-25, 35, 32, 71.5],
  australiaAndNewZealand: [112, -48, 179, -10],
};
const POLAR_LATITUDE = 60;

export function getDetailLevel([lon, lat]: Position): DetailLevel {
  const isHighDetail = Object.values(HIGH_DETAIL_REGIONS).some(
    ([west, south, east, north]) => lon >= west && lon <= east && lat >= south && lat <= north,
  );
  if (isHighDetail) return 'high';
  return Math.abs(lat) > POLAR_LATITUDE ? 'low' : 'medium';
}
