import type { AttentionItem } from '@/domain/home/attentionItem';
import { selectAttentionItem } from '@/domain/home/selectAttentionItem';
import {
  findUpcomingEvent,
  type UndatedService,
  type UpcomingEvent,
} from '@/domain/home/upcomingEvent';
import type { CalendarDate } from '@/domain/calendarDate';
import type { CarProfile } from '@/domain/cars/car';
import { findDefaultCarProfile } from '@/domain/cars/defaultCar';
import { selectAttentionInput } from './attention';
import type { Database } from '../connection';
import { selectLastFill, type LastFill } from '../fills';
import { selectSettings } from '../settings';

/** Everything that Home shows, apart from fuel prices. */
export interface Glance {
  carCount: number;
  attentionItem: AttentionItem | null;
  upcomingEvent: UpcomingEvent | UndatedService | null;
  defaultProfile: CarProfile | null;
  lastFill: LastFill | null;
}

export function selectGlance(database: Database, today: CalendarDate): Glance {
  const input = selectAttentionInput(database, today);
  const defaultProfile =
    findDefaultCarProfile(input.profiles, selectSettings(database).defaultCarId) ?? null;
  return {
    carCount: input.profiles.length,
    attentionItem: selectAttentionItem(input, today),
    upcomingEvent: findUpcomingEvent(input, today),
    defaultProfile,
    lastFill: defaultProfile && selectLastFill(database, defaultProfile.car.id, today),
  };
}
