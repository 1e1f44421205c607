import { coordinatesSchema, type Coordinates } from '@/domain/location/place';
import type { ShootingHours } from '@/domain/spots/shooting-hours';
import { SPOT_KINDS, type SpotKind } from '@/domain/spots/spot';
import {
  countCharacters,
  MAX_SPOT_NAME_LENGTH,
  normalizeSpotName,
  parseSpotName,
} from '@/domain/spots/spot-name';

import {
  readShootingHours,
  restoreLongitude,
  restoreName,
  type SpotExtension,
} from './spot-extension';

export interface Waypoint extends Coordinates {
  name: string;
  /** The name in the file, if `name` was shortened from it. Empty if `name` was generated. */
  originalName?: string;
  kind?: SpotKind;
  timeZone?: string;
  shootingHours?: ShootingHours;
}

/** The unvalidated text of one `<wpt>`. */
export interface WaypointElement {
  lat?: string;
  lon?: string;
  name: string;
  type: string;
  extension: SpotExtension;
}

/** `Number` alone would accept "" as 0, and hexadecimal. */
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
/** Bounds the work for a name that is mostly combining marks. */
const MAX_SHORTENED_CODE_UNITS = 500;

function parseDecimal(text = ''): number {
  return DECIMAL_PATTERN.test(text.trim()) ? Number(text) : NaN;
}

/** Cuts between user-perceived characters, and leaves room for the ellipsis. */
function shortenName(name: string): string {
  const codePoints = [...name.slice(0, MAX_SHORTENED_CODE_UNITS)];
  let prefix = codePoints.slice(0, MAX_SPOT_NAME_LENGTH - 1).join('');
  for (const codePoint of codePoints.slice(MAX_SPOT_NAME_LENGTH - 1)) {
    if (countCharacters(prefix + codePoint) >= MAX_SPOT_NAME_LENGTH) break;
    prefix += codePoint;
  }
  return `${prefix.trimEnd()}…`;
}

function resolveName(text: string, ordinal: number): Pick<Waypoint, 'name' | 'originalName'> {
  const result = parseSpotName(text);
  if (result.ok) return { name: result.value };
  if (result.errorCode === 'empty') return { name: `Waypoint ${ordinal}`, originalName: '' };
  const originalName = normalizeSpotName(text);
  return { name: shortenName(originalName), originalName };
}

/** Returns null if the coordinates are invalid. `ordinal` is the 1-based position in the file. */
export function createWaypoint(element: WaypointElement, ordinal: number): Waypoint | null {
  const { extension } = element;
  const { data: coordinates } = coordinatesSchema.safeParse({
    lat: parseDecimal(element.lat),
    lon: restoreLongitude(parseDecimal(element.lon), extension),
  });
  if (!coordinates) return null;

  const type = element.type.trim().toLowerCase();
  const kind = SPOT_KINDS.find((candidate) => candidate === type);
  const timeZone = extension.timeZone?.trim();
  const shootingHours = readShootingHours(extension);
  return {
    ...resolveName(restoreName(element.name, extension), ordinal),
    ...coordinates,
    ...(kind && { kind }),
    ...(timeZone && { timeZone }),
    ...(shootingHours && { shootingHours }),
  };
}
