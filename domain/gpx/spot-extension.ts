import { shootingHoursSchema, type ShootingHours } from '@/domain/spots/shooting-hours';
import type { SpotDetails } from '@/domain/spots/spot';

export const EXTENSION_NAMESPACE = 'urn:moonwake:gpx:1';

/** The attributes of `<moonwake:spot>`, which holds what GPX cannot. See docs/gpx.md. */
export interface SpotExtension {
  timeZone?: string;
  shootingStartMinutes?: string;
  shootingEndMinutes?: string;
  /** "180", which GPX requires to be written as -180. */
  lon?: string;
  /** The UTF-16 code units of a name that `toXmlText` changes. */
  nameCodeUnits?: string;
}

/** Characters that XML 1.0 forbids, and U+FFFD, which an import treats as a decoding failure. */
const UNWRITABLE_CHARACTERS = /[^\u0020-\uD7FF\uE000-\uFFFC\u{10000}-\u{10FFFF}]/gu;

export function toXmlText(text: string): string {
  return text.replace(UNWRITABLE_CHARACTERS, '?');
}

function encodeCodeUnits(text: string): string {
  return text
    .split('')
    .map((unit) => unit.charCodeAt(0))
    .join(' ');
}

export function createSpotExtension({
  name,
  lon,
  timeZone,
  shootingHours,
}: SpotDetails): SpotExtension {
  return {
    timeZone: toXmlText(timeZone),
    ...(shootingHours && {
      shootingStartMinutes: String(shootingHours.startOffsetMinutes),
      shootingEndMinutes: String(shootingHours.endOffsetMinutes),
    }),
    ...(lon === 180 && { lon: '180' }),
    ...(toXmlText(name) !== name && { nameCodeUnits: encodeCodeUnits(name) }),
  };
}

/** Returns the exact name, unless another tool has changed `writtenName` since the export. */
export function restoreName(writtenName: string, { nameCodeUnits }: SpotExtension): string {
  if (!nameCodeUnits) return writtenName;
  const name = nameCodeUnits
    .split(' ')
    .map((unit) => String.fromCharCode(Number(unit)))
    .join('');
  return toXmlText(name) === writtenName ? name : writtenName;
}

export function restoreLongitude(writtenLon: number, { lon }: SpotExtension): number {
  return writtenLon === -180 && lon === '180' ? 180 : writtenLon;
}

export function readShootingHours(extension: SpotExtension): ShootingHours | undefined {
  const { shootingStartMinutes, shootingEndMinutes } = extension;
  if (!shootingStartMinutes?.trim() || !shootingEndMinutes?.trim()) return undefined;
  return shootingHoursSchema.safeParse({
    startOffsetMinutes: Number(shootingStartMinutes),
    endOffsetMinutes: Number(shootingEndMinutes),
  }).data;
}
