import { useNavigationState, type Route } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useToday } from '@/context/TodayProvider';
import type { CalendarDate } from '@/domain/calendarDate';
import { useSnapshot } from '@/hooks/snapshot/useSnapshot';
import type { StackParamList } from './routes';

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
] satisfies (keyof StackParamList)[];

function isEditorRoute({ name }: Route<string>): boolean {
  return name.endsWith('Editor') || OTHER_EDITOR_NAMES.includes(name);
}

/**
 * Renews a due snapshot while no editor is open. A day has one renewal, so changes from the launch
 * or an earlier day wait for `IDLE_DELAY_MS`, in case a save follows. A failed renewal is repeated
 * after the next change, launch or change of date.
 */
export function SnapshotCoordinator(): ReactNode {
  const today = useToday();
  const isEditing = useNavigationState(({ routes }) => routes.some(isEditorRoute));
  const { status, startRenewal } = useSnapshot();
  const revision = status?.revision;
  const shouldRenew = !isEditing && status?.isRenewalDue === true;
  const editStartRef = useRef<{ date: CalendarDate; revision: number | undefined } | null>(null);

  const recordEditStart = useEffectEvent(() => {
    editStartRef.current = { date: today, revision };
  });
  const handleTimeout = useEffectEvent(startRenewal);

  useEffect(() => {
    if (isEditing) recordEditStart();
  }, [isEditing]);

  useEffect(() => {
    if (!shouldRenew) return;
    const editStart = editStartRef.current;
    const followsSave = editStart?.date === today && editStart.revision !== revision;
    const delayMs = followsSave ? DELAY_AFTER_SAVE_MS : IDLE_DELAY_MS;
    const timerId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timerId);
  }, [shouldRenew, today, revision]);
  return null;
}
