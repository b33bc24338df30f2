import { useNavigationState, type Route } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import { useToday } from '@/context/TodayProvider';
import { selectBackupState } from '@/database/backupState';
import { LAUNCH_QUERY_KEY } from '../useResetScreens';
import { useSnapshot } from './useSnapshot';

/** Lets the editor close first. */
const DELAY_AFTER_SAVE_MS = 400;
/** A driver who came to log something opens an editor within this time. */
const IDLE_DELAY_MS = 10_000;

/** The routes that end in a save, besides those whose name ends in `Editor`. */
const OTHER_EDITOR_NAMES: string[] = [
  'OdometerUpdate',
  'TermRates',
  'HistoryImport',
  'BackupImport',
] satisfies (keyof ReactNavigation.RootParamList)[];

function isEditorRoute({ name }: Route<string>): boolean {
  return name.endsWith('Editor') || OTHER_EDITOR_NAMES.includes(name);
}

/**
 * Renews a due snapshot after the driver's first change of the day. A day has one renewal, so older
 * changes wait for `IDLE_DELAY_MS` with no editor open, in case a save follows. A failed renewal is
 * repeated after the next change or launch.
 *
 * Call it after `useDueEntries`, so that the entries which that creates count as older changes.
 */
export function useSnapshotRenewal(): void {
  const { database } = useAppContext();
  const today = useToday();
  const isEditing = useNavigationState(({ routes }) => routes.some(isEditorRoute));
  const { status, startRenewal } = useSnapshot();
  const dueRevision = status?.isRenewalDue ? status.revision : null;
  // No write invalidates this key, and the reset after a restore keeps it.
  const { data: initialRevision } = useQuery({
    queryKey: [LAUNCH_QUERY_KEY, 'initialRevision', today],
    queryFn: () => selectBackupState(database).revision,
  });
  const handleTimeout = useEffectEvent(startRenewal);

  useEffect(() => {
    if (dueRevision === null) return;
    const followsSave = dueRevision !== initialRevision;
    if (isEditing && !followsSave) return;
    const delayMs = followsSave ? DELAY_AFTER_SAVE_MS : IDLE_DELAY_MS;
    const timerId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timerId);
  }, [dueRevision, initialRevision, isEditing]);
}
