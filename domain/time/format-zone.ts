import type { Instant } from '@/domain/time/instant';
import { getUtcOffsetMinutes } from '@/domain/time/zone';

/** Cities for the legacy ids that phones report, and for ids whose last segment is not a name. */
const CITY_OVERRIDES: Record<string, string> = {
  'Africa/Asmera': 'Asmara',
  'America/Coral_Harbour': 'Atikokan',
  'America/Godthab': 'Nuuk',
  'America/St_Johns': "St. John's",
  'Antarctica/DumontDUrville': "Dumont d'Urville",
  'Asia/Calcutta': 'Kolkata',
  'Asia/Katmandu': 'Kathmandu',
  'Asia/Rangoon': 'Yangon',
  'Asia/Saigon': 'Ho Chi Minh',
  'Atlantic/Faeroe': 'Faroe',
  'Europe/Kiev': 'Kyiv',
  'Pacific/Enderbury': 'Kanton',
  'Pacific/Ponape': 'Pohnpei',
  'Pacific/Truk': 'Chuuk',
  'US/Alaska': 'Anchorage',
  'US/Arizona': 'Phoenix',
  'US/Central': 'Chicago',
  'US/Eastern': 'New York',
  'US/Hawaii': 'Honolulu',
  'US/Mountain': 'Denver',
  'US/Pacific': 'Los Angeles',
};

const UTC_ID_PATTERN = /^(Etc\/)?(UTC|UCT|Universal|Zulu|Greenwich|GMT[+-]?0?)$/;
const FIXED_OFFSET_ID_PATTERN = /^Etc\/GMT[+-]\d+$/;

/** Returns "Chicago", "Buenos Aires", "UTC", or the offset of a zone that has no city. */
export function formatZoneCity(zone: string): string {
  if (UTC_ID_PATTERN.test(zone)) return 'UTC';
  if (FIXED_OFFSET_ID_PATTERN.test(zone)) {
    // These ids use the POSIX sign: Etc/GMT+5 is 5 hours west of UTC.
    return formatOffsetMinutes(-60 * Number(zone.slice('Etc/GMT'.length)));
  }
  return CITY_OVERRIDES[zone] ?? zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Returns the ids that `CITY_OVERRIDES` maps to `city`, such as Europe/Kiev for "Kyiv". */
export function getZoneAliases(city: string): string[] {
  return Object.keys(CITY_OVERRIDES).filter((zone) => CITY_OVERRIDES[zone] === city);
}

/** Returns "UTC−6", "UTC+5:30" or "UTC". */
export function formatUtcOffset(instant: Instant, zone: string): string {
  return formatOffsetMinutes(getUtcOffsetMinutes(instant, zone));
}

function formatOffsetMinutes(offsetMinutes: number): string {
  const totalMinutes = Math.round(Math.abs(offsetMinutes));
  if (totalMinutes === 0) return 'UTC';
  const sign = offsetMinutes < 0 ? '−' : '+';
  const minuteCount = totalMinutes % 60;
  const minuteSuffix = minuteCount === 0 ? '' : `:${String(minuteCount).padStart(2, '0')}`;
  return `UTC${sign}${Math.floor(totalMinutes / 60)}${minuteSuffix}`;
}
