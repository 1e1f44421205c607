import { useEffect, useRef, useState } from 'react';

import { createPlanTask, type ImportPlan } from '@/domain/gpx/import-plan';
import { MAX_GPX_BYTE_COUNT } from '@/domain/gpx/limits';
import { createParseTask, type GpxErrorCode } from '@/domain/gpx/parse-gpx';
import { runInBatches } from '@/services/run-in-batches';

import { useServices } from './use-services';
import { useStores } from './use-stores';

export type ImportFailure = GpxErrorCode | 'tooLarge' | 'unreadableFile' | 'unreadableSpots';

type GpxFileState =
  | { status: 'idle' }
  | { status: 'failed'; failure: ImportFailure; fileName?: string }
  | { status: 'parsing' | 'planning'; fileName: string; progress: number }
  | { status: 'ready'; fileName: string; plan: ImportPlan };

interface GpxFile {
  state: GpxFileState;
  /** True while the picker is open or the file is being read. */
  isPicking: boolean;
  pickFile(): Promise<void>;
}

/** The fraction of the progress bar that parsing fills; planning fills the rest. */
const PARSING_FRACTION = 0.75;

/** Picks a GPX file and plans its import. The work stops when the caller unmounts. */
export function useGpxFile(): GpxFile {
  const { files, system } = useServices();
  const { spots } = useStores();
  const [state, setState] = useState<GpxFileState>({ status: 'idle' });
  const [isPicking, setIsPicking] = useState(false);
  const activeRun = useRef<AbortController | null>(null);
  useEffect(() => () => activeRun.current?.abort(), []);

  async function planImport(fileName: string, text: string, signal: AbortSignal): Promise<void> {
    setState({ status: 'parsing', fileName, progress: 0 });
    const result = await runInBatches(createParseTask(text), {
      signal,
      onProgress: (fraction) =>
        setState({ status: 'parsing', fileName, progress: fraction * PARSING_FRACTION }),
    });
    if (!result) return;
    if (!result.ok) return setState({ status: 'failed', failure: result.errorCode, fileName });

    // Finding duplicates needs a complete read of the saved spots.
    await spots.getState().load();
    const { loadStatus, index } = spots.getState();
    if (loadStatus !== 'loaded') return setState({ status: 'failed', failure: 'unreadableSpots' });

    const savedSpots = index.map(({ spot }) => spot);
    const task = createPlanTask(result.value, savedSpots, () => system.createUuid());
    const plan = await runInBatches(task, {
      signal,
      onProgress(fraction) {
        const progress = PARSING_FRACTION + fraction * (1 - PARSING_FRACTION);
        setState({ status: 'planning', fileName, progress });
      },
    });
    if (plan) setState({ status: 'ready', fileName, plan });
  }

  async function pickFile(): Promise<void> {
    if (activeRun.current) return;
    const run = new AbortController();
    activeRun.current = run;
    setIsPicking(true);
    const file = await files.pickTextFile(MAX_GPX_BYTE_COUNT).catch(() => null);
    setIsPicking(false);
    if (!file) setState({ status: 'failed', failure: 'unreadableFile' });
    else if (file.status === 'tooLarge') setState({ status: 'failed', failure: 'tooLarge' });
    else if (file.status === 'picked') await planImport(file.name, file.text, run.signal);
    activeRun.current = null;
  }

  return { state, isPicking, pickFile };
}
