import { sql } from 'drizzle-orm';
import { check, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CAP_PERIODS, FUEL_TYPES, OWNERSHIP_TYPES } from '@/domain/cars/car';
import { BODY_STYLES, PAINTS } from '@/domain/cars/carPicture';
import { OUTCOME_KINDS, type PreviousState } from '@/domain/outcomes/outcome';
import { DISTANCE_UNITS } from '@/domain/units';

export const cars = sqliteTable(
  'cars',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    make: text(),
    model: text(),
    year: integer(),
    vin: text(),
    plate: text(),
    bodyStyle: text({ enum: BODY_STYLES }),
    paint: text({ enum: PAINTS }),
    photoPath: text(),
    fuelType: text({ enum: FUEL_TYPES }).notNull(),
    unit: text({ enum: DISTANCE_UNITS }).notNull(),
    ownership: text({ enum: OWNERSHIP_TYPES }).notNull(),
    paidOffAt: text(),
    wasFinanced: integer({ mode: 'boolean' }).notNull(),
    odometer: integer().notNull(),
    odometerUpdatedAt: text().notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
    purchasePriceCents: integer(),
    purchaseCurrency: text(),
    purchaseDate: text(),
    purchaseOdometer: integer(),
    depositCents: integer(),
    finalPaymentCents: integer(),
    estimatedValueCents: integer(),
    estimatedValueDate: text(),
  },
  () => [check('cars_odometer_not_negative', sql`odometer >= 0`)],
);

export const terms = sqliteTable(
  'terms',
  {
    carId: text()
      .primaryKey()
      .references(() => cars.id, { onDelete: 'cascade' }),
    startDate: text().notNull(),
    endDate: text(),
    capDistance: integer(),
    capPeriod: text({ enum: CAP_PERIODS }).notNull(),
    startOdometer: integer().notNull(),
    currency: text().notNull(),
    monthlyFeeCents: integer(),
    excessRate: real(),
    refundRate: real(),
    toleranceDistance: integer(),
    overrunAcceptedUntil: text(),
    acceptedOverrunDistance: integer(),
  },
  () => [
    check('terms_end_after_start', sql`end_date > start_date`),
    check('terms_cap_positive', sql`cap_distance > 0`),
  ],
);

export const finances = sqliteTable('finances', {
  carId: text()
    .primaryKey()
    .references(() => cars.id, { onDelete: 'cascade' }),
  endDate: text(),
  monthlyPayment: integer(),
  currency: text().notNull(),
});

export const carOutcomes = sqliteTable('car_outcomes', {
  id: text().primaryKey(),
  carId: text()
    .notNull()
    .references(() => cars.id, { onDelete: 'cascade' }),
  kind: text({ enum: OUTCOME_KINDS }).notNull(),
  date: text().notNull(),
  priceCents: integer(),
  currency: text().notNull(),
  finalReadingId: text(),
  settlementEntryId: text(),
  photoDocumentId: text(),
  previousState: text({ mode: 'json' }).$type<PreviousState>().notNull(),
});
