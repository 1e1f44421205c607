import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and updates `children` in an interruptible render, after the rest has painted. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
