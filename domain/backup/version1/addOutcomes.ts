import { EMPTY_AMOUNTS } from '../../cars/car';
import type { UncheckedRow, Version1Backup } from './version1Backup';

/** Returned archived the car with a reading after the term's end. Bought kept an owned car's term. */
function inferOutcome(
  car: UncheckedRow,
  term: UncheckedRow,
  readings: UncheckedRow[],
): UncheckedRow | null {
  if (car.ownership === 'owned')
    return car.paidOffAt ? null : { kind: 'bought', date: term.endDate, finalReadingId: null };
  if (!car.archived || String(car.odometerUpdatedAt) <= String(term.endDate)) return null;
  const reading = readings.find(
    ({ carId, date, isInitial }) =>
      carId === car.id && date === car.odometerUpdatedAt && !isInitial,
  );
  return reading ? { kind: 'returned', date: reading.date, finalReadingId: reading.id } : null;
}

/** Version 1 stored only the effects of an end of term, so its outcome is inferred from them. */
export function addOutcomes({ records }: Version1Backup): void {
  const termsByCarId = new Map(records.terms.map((term) => [term.carId, term]));
  records.carOutcomes = [];
  for (const car of records.cars) {
    Object.assign(car, EMPTY_AMOUNTS);
    const term = termsByCarId.get(car.id);
    const outcome = term?.endDate ? inferOutcome(car, term, records.odometerReadings) : null;
    if (!term || !outcome) continue;
    const keys = { id: `${String(car.id)}:outcome`, carId: car.id };
    const ownership = car.ownership === 'owned' ? 'leased' : car.ownership;
    records.carOutcomes.push({
      ...keys,
      ...outcome,
      priceCents: null,
      currency: term.currency,
      settlementEntryId: null,
      photoDocumentId: null,
      previousState: {
        ownership,
        archiveDate: null,
        term: null,
        readings: [],
        entryOdometer: null,
      },
    });
    records.milestones.push({ ...keys, kind: outcome.kind, date: outcome.date, distance: null });
  }
}
