/** A long computation that yields its progress, from 0 to 1, after each batch. */
export type BatchedTask<Result> = Generator<number, Result, void>;

/** Runs every batch of `task` synchronously. */
export function completeTask<Result>(task: BatchedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
