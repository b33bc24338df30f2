import { and, eq, gt, lte } from 'drizzle-orm';
import type { Milestone, MilestoneKind } from '@/domain/milestone';
import type { Database } from './connection';
import { insertRows } from './insertRows';
import { milestones } from './schema';

export function insertMilestones(database: Database, newMilestones: Milestone[]): void {
  insertRows(database, milestones, newMilestones);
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
