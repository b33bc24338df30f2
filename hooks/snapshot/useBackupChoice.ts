import { useToday } from '@/context/TodayProvider';
import { selectBackupPrompt, type BackupPromptKind } from '@/database/views/backupPrompt';
import type { BackupChoice } from '@/domain/snapshot/backupState';
import { saveBackupChoice } from '@/operations/snapshot/saveBackupChoice';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useOperation } from '../useOperation';
import { useSnapshot } from './useSnapshot';

export function useBackupPrompt(): BackupPromptKind | null {
  const today = useToday();
  const query = useDatabaseQuery(['backupPrompt', today], (database) =>
    selectBackupPrompt(database, today),
  );
  return query.data ?? null;
}

/** Choosing `snapshot` also starts writing the first one. */
export function useSaveBackupChoice(): (choice: BackupChoice) => Promise<void> {
  const saveChoice = useOperation(saveBackupChoice);
  const { startRenewal } = useSnapshot();
  return async (choice) => {
    await saveChoice(choice);
    if (choice === 'snapshot') startRenewal();
  };
}
