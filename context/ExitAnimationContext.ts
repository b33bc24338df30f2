import { createContext } from 'react';

/**
 * Plays the enclosing screen's own exit animation, then calls `onEnd`. Null in a screen that the
 * navigator animates.
 */
export const ExitAnimationContext = createContext<((onEnd: () => void) => void) | null>(null);
