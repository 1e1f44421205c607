import type { BatchedTask } from '@/domain/batched-task';

/** Lets the JavaScript thread render and handle touches. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

interface BatchOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Runs one batch of `task` per event loop turn. Resolves null once `signal` is aborted. */
export async function runInBatches<Result>(
  task: BatchedTask<Result>,
  { signal, onProgress }: BatchOptions = {},
): Promise<Result | null> {
  for (;;) {
    await yieldToEventLoop();
    if (signal?.aborted) return null;
    const step = task.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
  }
}
