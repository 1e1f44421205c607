import { useRef, useState } from 'react';

import { createImportedSpot, type ImportCandidate } from '@/domain/gpx/import-plan';
import { createSpotPlace } from '@/domain/location/resolve-place';
import type { SpotKind } from '@/domain/spots/spot';
import { yieldToEventLoop } from '@/services/run-in-batches';

import { useProGate } from './use-pro-gate';
import { useUpdateSettings } from './use-settings';
import { useStores } from './use-stores';

interface ImportSaving {
  status: 'idle' | 'saving' | 'failed';
  saveCandidates(candidates: readonly ImportCandidate[], defaultKind: SpotKind): void;
}

/** Saves one import in one write, once, subject to the free limit. */
export function useImportSaving(onSaved: (addedCount: number) => void): ImportSaving {
  const { settings, spots } = useStores();
  const updateSettings = useUpdateSettings();
  const runGated = useProGate();
  const [status, setStatus] = useState<ImportSaving['status']>('idle');
  // A second tap can arrive before the render that disables the button.
  const hasStartedWrite = useRef(false);

  async function writeCandidates(
    candidates: readonly ImportCandidate[],
    defaultKind: SpotKind,
  ): Promise<void> {
    if (hasStartedWrite.current) return;
    hasStartedWrite.current = true;
    setStatus('saving');
    // Shows the spinner before thousands of records are serialized.
    await yieldToEventLoop();
    const now = Date.now();
    const newSpots = candidates.map((candidate) => createImportedSpot(candidate, defaultKind, now));
    try {
      await spots.getState().saveSpots(newSpots);
    } catch {
      hasStartedWrite.current = false;
      setStatus('failed');
      return;
    }
    onSaved(newSpots.length);
    // An import from the welcome screen supplies the first place.
    const [firstSpot] = newSpots;
    if (firstSpot && settings.getState().value.activePlace === null) {
      updateSettings({ activePlace: createSpotPlace(firstSpot) });
    }
  }

  return {
    status,
    saveCandidates(candidates, defaultKind) {
      if (hasStartedWrite.current) return;
      const savedCount = spots.getState().index.length;
      runGated({ type: 'addSpots', savedCount, addedCount: candidates.length }, () => {
        void writeCandidates(candidates, defaultKind);
      });
    },
  };
}
