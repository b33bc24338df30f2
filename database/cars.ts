import { eq, sql, type SQL } from 'drizzle-orm';
import type { Car, CarProfile, FinanceDraft, TermDraft, TermProfile } from '@/domain/cars/car';
import type { Database } from './connection';
import { CAR_ID, prepareQuery, type PreparedQuery } from './preparedQuery';
import { cars, finances, terms } from './schema';

function prepareProfileQuery(condition?: SQL): PreparedQuery<CarProfile> {
  return prepareQuery((database) =>
    database
      .select({ car: cars, term: terms, finance: finances })
      .from(cars)
      .leftJoin(terms, eq(terms.carId, cars.id))
      .leftJoin(finances, eq(finances.carId, cars.id))
      .where(condition)
      .orderBy(sql`${cars}.rowid`),
  );
}

const queryCars = prepareQuery((database) =>
  database
    .select()
    .from(cars)
    .orderBy(sql`rowid`),
);
const queryProfiles = prepareProfileQuery();
const queryCarProfile = prepareProfileQuery(eq(cars.id, CAR_ID));

/** Returns every car, archived ones included, in insertion order. */
export function selectCars(database: Database): Car[] {
  return queryCars(database);
}

/** Returns the cars of `selectCars` with their contracts. */
export function selectCarProfiles(database: Database): CarProfile[] {
  return queryProfiles(database);
}

export function selectCarProfile(database: Database, carId: string): CarProfile | null {
  return queryCarProfile(database, { carId })[0] ?? null;
}

export function requireCarProfile(database: Database, carId: string): CarProfile {
  const profile = selectCarProfile(database, carId);
  if (!profile) throw new Error(`No car with carId: ${carId}`);
  return profile;
}

export function requireTermProfile(database: Database, carId: string): TermProfile {
  const { term, ...profile } = requireCarProfile(database, carId);
  if (!term) throw new Error(`No term for carId: ${carId}`);
  return { ...profile, term };
}

export function insertCar(database: Database, car: Car): void {
  database.insert(cars).values(car).run();
}

export function updateCar(database: Database, carId: string, changes: Partial<Car>): void {
  database.update(cars).set(changes).where(eq(cars.id, carId)).run();
}

/** Cascades to every record of the car. Files are the caller's responsibility. */
export function deleteCarRow(database: Database, carId: string): void {
  database.delete(cars).where(eq(cars.id, carId)).run();
}

export function replaceTermRow(database: Database, carId: string, term: TermDraft | null): void {
  database.delete(terms).where(eq(terms.carId, carId)).run();
  if (!term) return;
  database
    .insert(terms)
    .values({ ...term, carId })
    .run();
}

/** The dates are excluded, because they also determine the term's milestones. */
export type TermChanges = Partial<Omit<TermDraft, 'startDate' | 'endDate'>>;

export function updateTerm(database: Database, carId: string, changes: TermChanges): void {
  database.update(terms).set(changes).where(eq(terms.carId, carId)).run();
}

export function replaceFinance(
  database: Database,
  carId: string,
  finance: FinanceDraft | null,
): void {
  database.delete(finances).where(eq(finances.carId, carId)).run();
  if (!finance) return;
  database
    .insert(finances)
    .values({ ...finance, carId })
    .run();
}
