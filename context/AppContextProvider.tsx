import { createContext } from 'react';
import type { AppContext } from '@/operations/appContext';
import type { AppServices } from '@/services/appServices';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  return useRequiredContext(AppContextProvider, 'AppContextProvider');
}

export const AppServicesProvider = createContext<AppServices | null>(null);

/** For code that also runs when the database cannot be opened. */
export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesProvider, 'AppServicesProvider');
}
