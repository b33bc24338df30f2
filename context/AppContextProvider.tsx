import { createContext } from 'react';
import type { AppContext } from '@/operations/appContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  return useRequiredContext(AppContextProvider, 'AppContextProvider');
}
