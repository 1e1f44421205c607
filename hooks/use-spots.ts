import { useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';

import type { Spot } from '@/domain/spots/spot';
import { filterSpots } from '@/domain/spots/spot-index';
import type { LoadStatus } from '@/stores/create-record-store';

import { useStores } from './use-stores';

/** A shorter list fits on about one screen. */
const MIN_FILTERABLE_SPOT_COUNT = 8;

interface SpotSummary {
  loadStatus: LoadStatus;
  /** Zero until all spots are loaded. */
  spotCount: number;
  unreadableCount: number;
  isListLong: boolean;
}

export function useSpotSummary(): SpotSummary {
  const { loadStatus, index, unreadableIds } = useStore(useStores().spots);
  const spotCount = loadStatus === 'loaded' ? index.length : 0;
  return {
    loadStatus,
    spotCount,
    unreadableCount: unreadableIds.length,
    isListLong: spotCount >= MIN_FILTERABLE_SPOT_COUNT,
  };
}

interface SpotFilter {
  /** The spots that match, by name. Empty until all spots are loaded. */
  spots: Spot[];
  query: string;
  /** The query that `spots` match. It lags `query`, so that typing never waits for the list. */
  appliedQuery: string;
  setQuery(query: string): void;
}

export function useSpotFilter(): SpotFilter {
  const { loadStatus, index } = useStore(useStores().spots);
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query.trim());
  const spots = loadStatus === 'loaded' ? filterSpots(index, appliedQuery) : [];
  return { spots, query, appliedQuery, setQuery };
}
