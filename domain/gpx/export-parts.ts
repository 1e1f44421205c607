import { MAX_WAYPOINT_COUNT } from './limits';

export interface ExportPart {
  fileName: string;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Splits `spotCount` spots into files that each fit one import. */
export function listExportParts(spotCount: number): ExportPart[] {
  const partCount = Math.ceil(spotCount / MAX_WAYPOINT_COUNT);
  return Array.from({ length: partCount }, (_, index) => ({
    fileName:
      partCount === 1 ? 'moonwake-spots.gpx' : `moonwake-spots-${index + 1}-of-${partCount}.gpx`,
    startIndex: index * MAX_WAYPOINT_COUNT,
    endIndex: Math.min((index + 1) * MAX_WAYPOINT_COUNT, spotCount),
  }));
}
