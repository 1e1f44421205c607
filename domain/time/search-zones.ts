import zoneIds from '@vvo/tzdb/time-zones-names.json';

import { createSearchKey } from '@/domain/search-key';
import { formatZoneCity, getZoneAliases } from '@/domain/time/format-zone';

export interface ZoneOption {
  zone: string;
  city: string;
  /** The zone's common name if it has one ("Central Time"), or else its area ("Europe"). */
  region: string;
}

interface IndexEntry {
  option: ZoneOption;
  cityKey: string;
  commonNameKey: string;
  aliasKeys: string[];
  searchKey: string;
}

/** Names that people search for instead of the zone's city. */
const COMMON_NAMES: Record<string, { name: string; abbreviations: string }> = {
  'America/New_York': { name: 'Eastern Time', abbreviations: 'EST EDT' },
  'America/Toronto': { name: 'Eastern Time, Canada', abbreviations: 'EST EDT' },
  'America/Chicago': { name: 'Central Time', abbreviations: 'CST CDT' },
  'America/Winnipeg': { name: 'Central Time, Canada', abbreviations: 'CST CDT' },
  'America/Regina': { name: 'Central Time, Saskatchewan', abbreviations: 'CST' },
  'America/Denver': { name: 'Mountain Time', abbreviations: 'MST MDT' },
  'America/Edmonton': { name: 'Mountain Time, Canada', abbreviations: 'MST MDT' },
  'America/Phoenix': { name: 'Mountain Time, Arizona', abbreviations: 'MST' },
  'America/Los_Angeles': { name: 'Pacific Time', abbreviations: 'PST PDT' },
  'America/Vancouver': { name: 'Pacific Time, Canada', abbreviations: 'PST PDT' },
  'America/Anchorage': { name: 'Alaska Time', abbreviations: 'AKST AKDT' },
  'Pacific/Honolulu': { name: 'Hawaii Time', abbreviations: 'HST' },
  'America/Halifax': { name: 'Atlantic Time', abbreviations: 'AST ADT' },
  'America/St_Johns': { name: 'Newfoundland Time', abbreviations: 'NST NDT' },
  'Europe/London': { name: 'United Kingdom Time', abbreviations: 'UK GMT BST' },
  'Europe/Berlin': { name: 'Central European Time', abbreviations: 'CET CEST' },
  'Asia/Kolkata': { name: 'India Time', abbreviations: 'IST' },
  'Australia/Sydney': { name: 'Australian Eastern Time', abbreviations: 'AEST AEDT' },
  'Pacific/Auckland': { name: 'New Zealand Time', abbreviations: 'NZST NZDT' },
  UTC: { name: 'Coordinated Universal Time', abbreviations: 'GMT Zulu' },
};

/** Words that can follow a common name, as in "central standard time". */
const NAME_SUFFIXES = / (?:standard|daylight|time|zone|timezone)\b/g;

function createIndexEntry(zone: string): IndexEntry {
  const city = formatZoneCity(zone);
  const { name = '', abbreviations = '' } = COMMON_NAMES[zone] ?? {};
  const aliases = getZoneAliases(city);
  const area = zone.split('/').slice(0, -1).reverse().join(', ').replace(/_/g, ' ');
  return {
    option: { zone, city, region: name || area },
    cityKey: createSearchKey(city),
    commonNameKey: createSearchKey(name),
    aliasKeys: aliases.map(createSearchKey),
    searchKey: ` ${createSearchKey(`${city} ${zone} ${aliases.join(' ')} ${name} ${abbreviations}`)}`,
  };
}

let cachedIndex: IndexEntry[] | undefined;

/** Built on first use, to keep it out of startup. `localeCompare` is slow on Hermes. */
function getIndex(): IndexEntry[] {
  cachedIndex ??= [...zoneIds, 'UTC']
    .map(createIndexEntry)
    .sort((first, second) => (first.cityKey < second.cityKey ? -1 : 1));
  return cachedIndex;
}

/** Lower is better. */
function rankEntry({ cityKey, commonNameKey, aliasKeys }: IndexEntry, queryKey: string): number {
  if (queryKey === '' || aliasKeys.includes(queryKey)) return 0;
  if (commonNameKey.startsWith(queryKey) && /^\w+ time$/.test(commonNameKey)) return 0;
  if (cityKey.startsWith(queryKey)) return 1;
  if (commonNameKey.startsWith(queryKey)) return 2;
  return commonNameKey === '' ? 4 : 3;
}

/**
 * Returns the zones in which each word of `query` starts a word, best match first. An empty
 * `query` returns `pinnedZones`, then all other zones by city.
 *
 * Results may include zones that the runtime does not know: `isKnownZone` constructs an Intl
 * formatter, so callers apply it only to the results that they display.
 */
export function searchZones(query: string, pinnedZones: readonly string[]): ZoneOption[] {
  const pinnedEntries = [...new Set(pinnedZones)].map(createIndexEntry);
  // Comparing cities also drops the modern id of a pinned legacy id (Asia/Calcutta).
  const otherEntries = getIndex().filter(
    ({ cityKey }) => !pinnedEntries.some((pinnedEntry) => pinnedEntry.cityKey === cityKey),
  );
  const queryKey = createSearchKey(query).replace(NAME_SUFFIXES, '');
  const queryWords = queryKey.split(' ');

  return [...pinnedEntries, ...otherEntries]
    .filter(({ searchKey }) => queryWords.every((word) => searchKey.includes(` ${word}`)))
    .map((entry, index) => ({ option: entry.option, rank: rankEntry(entry, queryKey), index }))
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .map(({ option }) => option);
}
