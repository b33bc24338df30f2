import { eq, sql } from 'drizzle-orm';
import type { CarOutcome } from '@/domain/outcomes/outcome';
import type { Database } from './connection';
import { CAR_ID, prepareQuery } from './preparedQuery';
import { carOutcomes, milestones } from './schema';

const queryOutcomes = prepareQuery((database) =>
  database
    .select()
    .from(carOutcomes)
    .where(eq(carOutcomes.carId, CAR_ID))
    .orderBy(sql`rowid`),
);

/** Returns the car's outcomes in insertion order, so the latest is last. */
export function selectOutcomes(database: Database, carId: string): CarOutcome[] {
  return queryOutcomes(database, { carId });
}

/** Also inserts the outcome's milestone, which has the same ID. */
export function insertOutcome(database: Database, outcome: CarOutcome): void {
  const { id, carId, kind, date } = outcome;
  database.insert(carOutcomes).values(outcome).run();
  database.insert(milestones).values({ id, carId, kind, date }).run();
}

export function updateOutcome(
  database: Database,
  outcomeId: string,
  changes: Partial<Pick<CarOutcome, 'priceCents' | 'previousState'>>,
): void {
  database.update(carOutcomes).set(changes).where(eq(carOutcomes.id, outcomeId)).run();
}

/** Deletes the outcome and its milestone, and reverts none of its effects. */
export function deleteOutcomeRow(database: Database, outcomeId: string): void {
  database.delete(carOutcomes).where(eq(carOutcomes.id, outcomeId)).run();
  database.delete(milestones).where(eq(milestones.id, outcomeId)).run();
}
