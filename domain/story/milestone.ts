import type { CalendarDate } from '../calendarDate';
import { OUTCOME_KINDS } from '../outcomes/outcome';

export const MILESTONE_KINDS = [
  'distance',
  'termHalf',
  'termEnd',
  'paidOff',
  'added',
  ...OUTCOME_KINDS,
] as const;
export type MilestoneKind = (typeof MILESTONE_KINDS)[number];

export const TERM_MILESTONE_KINDS: MilestoneKind[] = ['termHalf', 'termEnd'];

const DISTANCE_MILESTONE_STEP = 10_000;

/** The label is generated for display. A term milestone may be stored with a future `date`. */
export interface Milestone {
  id: string;
  carId: string;
  date: CalendarDate;
  kind: MilestoneKind;
  /** The odometer value of a `distance` milestone; otherwise null. */
  distance: number | null;
}

/** The ID is deterministic, because a car has one milestone per kind and distance. */
export function createMilestone(
  carId: string,
  kind: MilestoneKind,
  date: CalendarDate,
  distance: number | null = null,
): Milestone {
  const id = distance === null ? `${carId}:${kind}` : `${carId}:${kind}:${distance}`;
  return { id, carId, date, kind, distance };
}

/** Lists the multiples of 10,000 above `startOdometer` and up to `endOdometer`, inclusive. */
export function listMilestoneDistances(startOdometer: number, endOdometer: number): number[] {
  const distances: number[] = [];
  const firstDistance =
    (Math.floor(startOdometer / DISTANCE_MILESTONE_STEP) + 1) * DISTANCE_MILESTONE_STEP;
  for (let distance = firstDistance; distance <= endOdometer; distance += DISTANCE_MILESTONE_STEP) {
    distances.push(distance);
  }
  return distances;
}
