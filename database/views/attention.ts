import type { CalendarDate } from '@/domain/calendarDate';
import type { AttentionInput } from '@/domain/home/attentionItem';
import { selectCarProfiles } from '../cars';
import type { Database } from '../connection';
import { selectDismissals } from '../dismissals';
import { selectDocuments } from '../documents';
import { selectServiceSchedule } from './serviceSchedule';

export function selectAttentionInput(database: Database, today: CalendarDate): AttentionInput {
  const profiles = selectCarProfiles(database);
  return {
    profiles,
    documents: selectDocuments(database),
    serviceSchedules: profiles
      .filter(({ car }) => !car.archived)
      .map(({ car }) => selectServiceSchedule(database, car, today)),
    dismissals: selectDismissals(database),
  };
}
