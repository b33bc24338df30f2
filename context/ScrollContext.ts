import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing form to `view`. Null outside a scrolling form. */
export const ScrollContext = createContext<((view: View) => void) | null>(null);
