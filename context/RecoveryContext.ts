import { createContext } from 'react';

/** Replaces the app with the recovery screen, for a read that found the database corrupted. */
export const RecoveryContext = createContext<((error: Error) => void) | null>(null);
