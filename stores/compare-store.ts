import { createStore, type StoreApi } from 'zustand';

import {
  DEFAULT_SELECTIONS,
  type CompareColumn,
  type SlotSelection,
  type SlotSelections,
} from '@/domain/compare/slot-selection';

interface CompareState {
  selections: SlotSelections;
  updateSelection(column: CompareColumn, changes: Partial<SlotSelection>): void;
  swapSelections(): void;
}

/** Not persisted: each launch starts with the active place, today against tomorrow. */
export function createCompareStore(): StoreApi<CompareState> {
  return createStore<CompareState>((set) => ({
    selections: DEFAULT_SELECTIONS,
    updateSelection: (column, changes) =>
      set(({ selections }) => ({
        selections: { ...selections, [column]: { ...selections[column], ...changes } },
      })),
    swapSelections: () =>
      set(({ selections }) => ({ selections: { A: selections.B, B: selections.A } })),
  }));
}
