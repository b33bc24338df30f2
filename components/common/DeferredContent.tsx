import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts `children` in a background render, so that they do not delay the screen's first frame.
 * Use it for the last sections of a screen, where a late mount moves nothing.
 */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
