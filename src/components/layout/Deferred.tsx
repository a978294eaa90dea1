import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that the rest of the screen shows first. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
