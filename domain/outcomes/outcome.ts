import type { CalendarDate } from '../calendarDate';
import type { Ownership, Term } from '../cars/car';
import type { OdometerPoint, OdometerReading } from '../odometer/odometer';

export const OUTCOME_KINDS = ['returned', 'extended', 'bought', 'sold'] as const;
export type OutcomeKind = (typeof OUTCOME_KINDS)[number];

export type ExtendedTermFields = Pick<
  Term,
  'endDate' | 'capDistance' | 'capPeriod' | 'overrunAcceptedUntil' | 'acceptedOverrunDistance'
>;

export interface EntryOdometer extends OdometerPoint {
  entryId: string;
}

/** The values that an outcome overwrote, which undoing it restores. */
export interface PreviousState {
  ownership: Ownership;
  /** Null unless the car was already archived. */
  archiveDate: CalendarDate | null;
  /** Set only by an extension. */
  term: ExtendedTermFields | null;
  /** The readings that the final reading replaced. */
  readings: OdometerReading[];
  /** The entry's odometer that was declared wrong in favour of the final reading. */
  entryOdometer: EntryOdometer | null;
}

/**
 * What happened to a car. A car's outcomes are a stack: only the latest can be undone. The user can
 * delete the records that an outcome created, so each of their IDs may match no row.
 */
export interface CarOutcome {
  id: string;
  carId: string;
  kind: OutcomeKind;
  date: CalendarDate;
  /** The buy-out price, the sale price or a return's refund, if it was given. */
  priceCents: number | null;
  currency: string;
  finalReadingId: string | null;
  settlementEntryId: string | null;
  photoDocumentId: string | null;
  previousState: PreviousState;
}

/** True for the outcomes after which the driver no longer has the car. */
export function isDisposal(kind: OutcomeKind): boolean {
  return kind === 'returned' || kind === 'sold';
}

export function findDisposal<Outcome extends CarOutcome>(outcomes: Outcome[]): Outcome | null {
  return outcomes.find(({ kind }) => isDisposal(kind)) ?? null;
}

export function findBuyOut(outcomes: CarOutcome[]): CarOutcome | null {
  return outcomes.find(({ kind }) => kind === 'bought') ?? null;
}
