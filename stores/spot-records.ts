import { spotSchema, type Spot } from '@/domain/spots/spot';
import type { StorageService } from '@/services/storage-service';

import { parseRecord, serializeRecord } from './stored-record';

const KEY_PREFIX = 'spot:';

export function getSpotKey(id: string): string {
  return KEY_PREFIX + id;
}

export function createSpotEntry(spot: Spot): [key: string, value: string] {
  return [getSpotKey(spot.id), serializeRecord(spot)];
}

export async function listSpotIds(storage: StorageService): Promise<string[]> {
  const keys = await storage.listKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}

/** Reads the records of `ids`. An invalid record is reported and left as it is. */
export async function readSpots(
  storage: StorageService,
  ids: readonly string[],
): Promise<{ spots: Spot[]; unreadableIds: string[] }> {
  const entries = await storage.readEntries(ids.map(getSpotKey));
  const spots: Spot[] = [];
  const unreadableIds: string[] = [];
  for (const id of ids) {
    const { data: spot } = spotSchema.safeParse(parseRecord(entries.get(getSpotKey(id)) ?? ''));
    if (spot?.id === id) spots.push(spot);
    else unreadableIds.push(id);
  }
  return { spots, unreadableIds };
}
