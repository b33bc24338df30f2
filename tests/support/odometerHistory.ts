import { isNotNull } from 'drizzle-orm';
import { requireCarProfile, updateTerm } from '@/database/cars';
import { milestones, odometerReadings } from '@/database/schema';
import { getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { createOverrunAcceptance, getOverrunDistance } from '@/domain/contracts/overrun';
import type { Milestone } from '@/domain/story/milestone';
import type { OdometerReading } from '@/domain/odometer/odometer';
import { getToday, type AppContext } from '@/operations/appContext';

export function listStoredReadings({ database }: AppContext): OdometerReading[] {
  const { date, odometer } = odometerReadings;
  return database.select().from(odometerReadings).orderBy(date, odometer).all();
}

export function listStoredMilestones({ database }: AppContext): Pick<Milestone, 'kind' | 'date'>[] {
  const { kind, date } = milestones;
  return database.select({ kind, date }).from(milestones).orderBy(date, kind).all();
}

export function listDistanceMilestones({
  database,
}: AppContext): Pick<Milestone, 'distance' | 'date'>[] {
  const { distance, date } = milestones;
  return database
    .select({ distance, date })
    .from(milestones)
    .where(isNotNull(distance))
    .orderBy(distance)
    .all();
}

/** Accepts the car's overrun, if it has one. */
export function acceptOverrun(context: AppContext, carId: string): void {
  const today = getToday(context);
  const status = getAllowanceStatus(requireCarProfile(context.database, carId), today);
  if (!status || getOverrunDistance(status) <= 0) return;
  updateTerm(context.database, carId, createOverrunAcceptance(status, today));
}
