import { useEffect, useRef, useState } from 'react';

import type { ExportPart } from '@/domain/gpx/export-parts';
import { createWriteTask, GPX_MIME_TYPE } from '@/domain/gpx/write-gpx';
import { runInBatches } from '@/services/run-in-batches';

import { useServices } from './use-services';
import { useStores } from './use-stores';

interface GpxExport {
  /** The name of the file that is being written or shared. */
  pendingFileName: string | null;
  hasFailed: boolean;
  exportPart(part: ExportPart): Promise<void>;
}

/** Shares saved spots as GPX. If the caller unmounts first, no share sheet opens. */
export function useGpxExport(): GpxExport {
  const { files } = useServices();
  const { spots } = useStores();
  const [pendingFileName, setPendingFileName] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const activeRun = useRef<AbortController | null>(null);
  useEffect(() => () => activeRun.current?.abort(), []);

  async function exportPart({ fileName, startIndex, endIndex }: ExportPart): Promise<void> {
    if (activeRun.current) return;
    const run = new AbortController();
    activeRun.current = run;
    setPendingFileName(fileName);
    setHasFailed(false);
    const entries = spots.getState().index.slice(startIndex, endIndex);
    const task = createWriteTask(entries.map(({ spot }) => spot));
    const text = await runInBatches(task, { signal: run.signal });
    if (text === null) return;
    await files
      .shareTextFile({ name: fileName, text, mimeType: GPX_MIME_TYPE })
      .catch(() => setHasFailed(true));
    activeRun.current = null;
    setPendingFileName(null);
  }

  return { pendingFileName, hasFailed, exportPart };
}
