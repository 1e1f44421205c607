import { createStore, type StoreApi } from 'zustand';

import type { SpotLookup } from '@/domain/location/resolve-place';
import type { Spot } from '@/domain/spots/spot';
import {
  createSpotIndex,
  findSpot,
  indexSpot,
  upsertSpots,
  type IndexedSpot,
  type SpotIndex,
} from '@/domain/spots/spot-index';
import { yieldToEventLoop } from '@/services/run-in-batches';
import type { StorageService } from '@/services/storage-service';

import type { LoadStatus } from './create-record-store';
import { createSpotEntry, getSpotKey, listSpotIds, readSpots } from './spot-records';

/** The JavaScript thread is free to render and to handle touches between batches. */
export const READ_BATCH_SIZE = 200;

interface SpotState {
  /** Complete only when `loadStatus` is `loaded`. */
  index: SpotIndex;
  unreadableIds: readonly string[];
  loadStatus: LoadStatus;
  /** True until the first batch is in `index` or the read has failed. */
  isFirstBatchPending: boolean;
  /** Reads all spots unless loaded, `priorityId` first. Reports failure through `loadStatus`. */
  load(priorityId?: string | null): Promise<void>;
  /** Adds or replaces `spots` in one write. Rejects, leaving `index` unchanged, if it fails. */
  saveSpots(spots: readonly Spot[]): Promise<void>;
  /** Rejects, leaving `index` unchanged, if the removal fails. */
  deleteSpot(id: string): Promise<void>;
}

export function lookUpSpot(state: SpotState, id: string | null): SpotLookup {
  if (id === null) return 'missing';
  const mayExist = state.loadStatus !== 'loaded' || state.unreadableIds.includes(id);
  return findSpot(state.index, id) ?? (mayExist ? 'unavailable' : 'missing');
}

export function createSpotStore(storage: StorageService): StoreApi<SpotState> {
  let pendingLoad: Promise<void> | null = null;

  return createStore<SpotState>((set, get) => {
    async function readAllSpots(priorityId: string | null): Promise<void> {
      const storedIds = await listSpotIds(storage);
      const ids = [
        ...storedIds.filter((id) => id === priorityId),
        ...storedIds.filter((id) => id !== priorityId),
      ];
      const entries: IndexedSpot[] = [];
      const unreadableIds: string[] = [];
      for (let offset = 0; offset < ids.length; offset += READ_BATCH_SIZE) {
        if (offset === READ_BATCH_SIZE) {
          set({ index: createSpotIndex(entries), isFirstBatchPending: false });
        }
        if (offset > 0) await yieldToEventLoop();
        const batch = await readSpots(storage, ids.slice(offset, offset + READ_BATCH_SIZE));
        entries.push(...batch.spots.map(indexSpot));
        unreadableIds.push(...batch.unreadableIds);
      }
      const index = createSpotIndex(entries);
      set({ index, unreadableIds, loadStatus: 'loaded', isFirstBatchPending: false });
    }

    /** A write during a read could be lost from `index`, so writes wait for a complete read. */
    async function ensureLoaded(): Promise<void> {
      await get().load();
      if (get().loadStatus !== 'loaded') throw new Error('Cannot write spots: the read failed.');
    }

    /** Makes the records of `ids` agree with `index`: rewrites those in it and removes the rest. */
    async function restoreRecords(ids: readonly string[]): Promise<void> {
      const savedSpots = new Map(get().index.map(({ spot }) => [spot.id, spot]));
      const previousSpots = ids.flatMap((id) => savedSpots.get(id) ?? []);
      const newIds = ids.filter((id) => !savedSpots.has(id));
      await Promise.allSettled([
        previousSpots.length > 0 && storage.writeEntries(previousSpots.map(createSpotEntry)),
        newIds.length > 0 && storage.removeEntries(newIds.map(getSpotKey)),
      ]);
    }

    /**
     * On iOS a failed write stays in AsyncStorage's memory and is stored with the next successful
     * one. `restoreRecords` reverts that memory, even if its own writes fail too.
     */
    async function revertOnFailure(write: Promise<void>, ids: readonly string[]): Promise<void> {
      try {
        await write;
      } catch (error) {
        await restoreRecords(ids);
        throw error;
      }
    }

    return {
      index: [],
      unreadableIds: [],
      loadStatus: 'loading',
      isFirstBatchPending: true,

      async load(priorityId = null) {
        if (get().loadStatus === 'loaded') return;
        pendingLoad ??= readAllSpots(priorityId).catch(() =>
          set({ loadStatus: 'failed', isFirstBatchPending: false }),
        );
        await pendingLoad;
        pendingLoad = null;
      },

      async saveSpots(spots) {
        await ensureLoaded();
        const ids = spots.map(({ id }) => id);
        await revertOnFailure(storage.writeEntries(spots.map(createSpotEntry)), ids);
        set({ index: upsertSpots(get().index, spots) });
      },

      async deleteSpot(id) {
        await ensureLoaded();
        await revertOnFailure(storage.removeEntries([getSpotKey(id)]), [id]);
        set({ index: get().index.filter(({ spot }) => spot.id !== id) });
      },
    };
  });
}
