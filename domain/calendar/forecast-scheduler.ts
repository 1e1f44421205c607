import { getDayForecast } from '@/domain/forecast/forecast-cache';
import type { DayForecast, ForecastQuery } from '@/domain/forecast/types';

/** A batch starts no forecast after this time, so that it ends well within a 16 ms frame. */
export const BATCH_BUDGET_MS = 5;

interface Job {
  queries: ForecastQuery[];
  forecasts: DayForecast[];
  onComplete?(forecasts: DayForecast[]): void;
}

/** A Set iterates in insertion order, so jobs run first in, first out. */
const pendingJobs = new Set<Job>();
let batchTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Computes `queries` into the forecast cache in batches that yield to input and rendering, then
 * calls `onComplete` asynchronously. Returns a function that cancels the job.
 */
export function scheduleForecasts(
  queries: ForecastQuery[],
  onComplete?: Job['onComplete'],
): () => void {
  const job: Job = { queries, forecasts: [], onComplete };
  pendingJobs.add(job);
  if (pendingJobs.size === 1) resetBatchTimer();
  return () => {
    pendingJobs.delete(job);
    if (pendingJobs.size === 0) clearTimeout(batchTimer);
  };
}

function resetBatchTimer(): void {
  clearTimeout(batchTimer);
  if (pendingJobs.size > 0) batchTimer = setTimeout(runBatch);
}

/** Advances only the oldest job, so that a batch triggers at most one render. */
function runBatch(): void {
  const [job] = pendingJobs;
  if (!job) return;
  const { queries, forecasts } = job;
  const deadlineMs = performance.now() + BATCH_BUDGET_MS;
  for (const query of queries.slice(forecasts.length)) {
    forecasts.push(getDayForecast(query));
    if (performance.now() >= deadlineMs) break;
  }
  if (forecasts.length === queries.length) {
    pendingJobs.delete(job);
    job.onComplete?.(forecasts);
  }
  resetBatchTimer();
}
