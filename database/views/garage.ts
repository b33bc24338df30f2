import type { CalendarDate } from '@/domain/calendarDate';
import type { CarProfile } from '@/domain/cars/car';
import { findDisposal, type CarOutcome } from '@/domain/outcomes/outcome';
import { isJobDue, type JobForecast } from '@/domain/schedules/jobForecast';
import { selectCarProfiles } from '../cars';
import type { Database } from '../connection';
import { selectOutcomes } from '../outcomes';
import { selectServiceSchedule } from './serviceSchedule';

export interface GarageProfile extends CarProfile {
  /** The most urgent job that is due or overdue. */
  dueJob: JobForecast | null;
  disposal: CarOutcome | null;
}

/** Returns every car, archived ones included. */
export function selectGarage(database: Database, today: CalendarDate): GarageProfile[] {
  return selectCarProfiles(database).map((profile) => {
    const { car } = profile;
    const forecasts = car.archived ? [] : selectServiceSchedule(database, car, today).forecasts;
    const disposal = car.archived ? findDisposal(selectOutcomes(database, car.id)) : null;
    return { ...profile, disposal, dueJob: forecasts.find(isJobDue) ?? null };
  });
}
