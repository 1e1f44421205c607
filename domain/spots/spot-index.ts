import { createSearchKey } from '@/domain/search-key';

import type { Spot } from './spot';

export interface IndexedSpot {
  spot: Spot;
  searchKey: string;
  sortKey: string;
}

/** Spots in name order. The keys are precomputed because `Intl.Collator` is slow on Hermes. */
export type SpotIndex = readonly IndexedSpot[];

/** Numbers are padded to this width, so that "Stand 2" sorts before "Stand 10". */
const SORT_DIGIT_COUNT = 8;

export function indexSpot(spot: Spot): IndexedSpot {
  const searchKey = createSearchKey(spot.name);
  const paddedKey = searchKey.replace(/\d+/g, (digits) => digits.padStart(SORT_DIGIT_COUNT, '0'));
  // The tab sorts before any character of a name; the id gives equal names a stable order.
  return { spot, searchKey, sortKey: `${paddedKey}\t${spot.id}` };
}

export function createSpotIndex(entries: readonly IndexedSpot[]): SpotIndex {
  return [...entries].sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

/** Adds `spots` to a copy of `index`, replacing the entries that have their ids. */
export function upsertSpots(index: SpotIndex, spots: readonly Spot[]): SpotIndex {
  const ids = new Set(spots.map(({ id }) => id));
  const otherEntries = index.filter(({ spot }) => !ids.has(spot.id));
  return createSpotIndex([...otherEntries, ...spots.map(indexSpot)]);
}

export function findSpot(index: SpotIndex, id: string | null): Spot | null {
  if (id === null) return null;
  return index.find(({ spot }) => spot.id === id)?.spot ?? null;
}

/** Returns the spots whose name contains every word of `query`, ignoring case and accents. */
export function filterSpots(index: SpotIndex, query: string): Spot[] {
  const queryWords = createSearchKey(query).split(' ');
  return index
    .filter(({ searchKey }) => queryWords.every((word) => searchKey.includes(word)))
    .map(({ spot }) => spot);
}
