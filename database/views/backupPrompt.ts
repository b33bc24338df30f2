import { sql } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import { isExportReminderDue, MIN_RECORD_COUNT_FOR_PROMPT } from '@/domain/snapshot/backupState';
import { selectAttachmentPaths } from '../attachmentPaths';
import { selectBackupState } from '../backupState';
import type { Database } from '../connection';

export type BackupPromptKind = 'firstChoice' | 'exportReminder';

/** A car's initial reading does not count, because the driver did not log it. */
function hasEnoughRecords(database: Database): boolean {
  const rows = database.all(sql`
    select 1 from entries
    union all select 1 from odometer_readings where not is_initial
    limit ${MIN_RECORD_COUNT_FOR_PROMPT}`);
  return rows.length === MIN_RECORD_COUNT_FOR_PROMPT;
}

/** Returns what Home asks about keeping a copy, or null when it asks nothing. */
export function selectBackupPrompt(
  database: Database,
  today: CalendarDate,
): BackupPromptKind | null {
  const state = selectBackupState(database);
  if (state.choice !== null) return isExportReminderDue(state, today) ? 'exportReminder' : null;
  const hasData = hasEnoughRecords(database) || selectAttachmentPaths(database, 1).length > 0;
  return hasData ? 'firstChoice' : null;
}
