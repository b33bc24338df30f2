import { and, eq, gt, inArray, lte, max } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import { TERM_MILESTONE_KINDS, type Milestone, type MilestoneKind } from '@/domain/story/milestone';
import type { Database } from './connection';
import { insertRows } from './insertRows';
import { milestones } from './schema';

export function insertMilestones(database: Database, newMilestones: Milestone[]): void {
  insertRows(database, milestones, newMilestones);
}

export function selectLatestTermMilestoneDate(
  database: Database,
  carId: string,
): CalendarDate | null {
  const query = database.select({ date: max(milestones.date) }).from(milestones);
  const condition = and(
    eq(milestones.carId, carId),
    inArray(milestones.kind, TERM_MILESTONE_KINDS),
  );
  return query.where(condition).get()?.date ?? null;
}

export function deleteMilestonesOfKind(
  database: Database,
  carId: string,
  kind: MilestoneKind,
): void {
  database
    .delete(milestones)
    .where(and(eq(milestones.carId, carId), eq(milestones.kind, kind)))
    .run();
}

/** Deletes the car's term milestones: all, or those dated after `afterDate`. */
export function deleteTermMilestones(
  database: Database,
  carId: string,
  afterDate?: CalendarDate,
): void {
  const isTermMilestone = inArray(milestones.kind, TERM_MILESTONE_KINDS);
  const isInRange = afterDate ? gt(milestones.date, afterDate) : undefined;
  database
    .delete(milestones)
    .where(and(eq(milestones.carId, carId), isTermMilestone, isInRange))
    .run();
}

/** Deletes the milestones above `startOdometer` and up to `endOdometer`, inclusive. */
export function deleteDistanceMilestones(
  database: Database,
  carId: string,
  startOdometer: number,
  endOdometer: number,
): void {
  const isInRange = and(
    gt(milestones.distance, startOdometer),
    lte(milestones.distance, endOdometer),
  );
  database
    .delete(milestones)
    .where(and(eq(milestones.carId, carId), isInRange))
    .run();
}
