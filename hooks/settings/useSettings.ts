import { useQuery } from '@tanstack/react-query';
import { useAppContext } from '@/context/AppContextProvider';
import { selectSettings, updateSettings } from '@/database/settings';
import type { Settings } from '@/domain/settings/settings';
import { DATABASE_QUERY_KEY } from '../useDatabaseQuery';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';

export function useSettings(): Settings {
  const { database } = useAppContext();
  const readSettings = (): Settings => selectSettings(database);
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, 'settings'],
    queryFn: readSettings,
    initialData: readSettings,
  }).data;
}

/** The returned function shows a flash message when the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { showFailure } = useFeedback();
  const saveSettings = useOperation(({ database }, changes: Partial<Settings>) =>
    updateSettings(database, changes),
  );
  return (changes) => void saveSettings(changes).catch(showFailure);
}
