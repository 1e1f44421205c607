/** Resolves after `delayMs`. A delay of 0 sets no timer, so it also resolves under fake timers. */
export async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}
