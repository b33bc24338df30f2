import { requireCarProfile } from '@/database/cars';
import { selectOutcomes } from '@/database/outcomes';
import { selectOutcomeDetails, type OutcomeDetail } from '@/database/views/outcomeDetails';
import { getEarliestDate, type CalendarDate } from '@/domain/calendarDate';
import type { CarProfile } from '@/domain/cars/car';
import type { OutcomeDraft } from '@/domain/outcomes/outcomeForm';
import { isAheadOfClock } from '@/domain/schedules/futureChanges';
import { getToday, type AppContext } from '../appContext';
import { revertOutcome } from './outcomeEffects';
import { writeOutcome } from './saveOutcome';

/** `profile` is the car as `outcome` left it. */
function createDraftOnDate(
  outcome: OutcomeDetail,
  { car, term }: CarProfile,
  date: CalendarDate,
): OutcomeDraft {
  const { kind, priceCents, currency, settlementEntry } = outcome;
  const odometer = outcome.finalReading?.odometer ?? car.odometer;
  switch (kind) {
    case 'returned':
      // The stored entry and document keep their own note and title.
      return {
        kind,
        date,
        odometer,
        refundCents: priceCents,
        settlement: settlementEntry
          ? { amountCents: settlementEntry.amountCents ?? 0, note: '' }
          : undefined,
        photos: { files: outcome.photos, title: '' },
      };
    case 'extended':
      if (!term?.endDate) throw new Error(`No term endDate for the extension of carId: ${car.id}`);
      return { kind, date, endDate: term.endDate, capDistance: term.capDistance };
    case 'bought':
      return { kind, date, priceCents };
    case 'sold':
      return { kind, date, odometer, priceCents, currency };
  }
}

export function hasFutureOutcome(context: AppContext, carId: string): boolean {
  const today = getToday(context);
  return selectOutcomes(context.database, carId).some(({ date }) => isAheadOfClock(date, today));
}

/** Saves each of the car's outcomes that is dated in the future again, dated `maxDate`. */
export function redateOutcomes(context: AppContext, carId: string, maxDate: CalendarDate): void {
  const { database } = context;
  const outcome = selectOutcomeDetails(database, carId).at(-1);
  if (!outcome || !hasFutureOutcome(context, carId)) return;
  const date = getEarliestDate([outcome.date, maxDate]);
  const draft = createDraftOnDate(outcome, requireCarProfile(database, carId), date);
  // Only the latest outcome can be reverted, so the earlier ones are redated before it is rewritten.
  revertOutcome(context, outcome);
  redateOutcomes(context, carId, date);
  writeOutcome(context, carId, draft, outcome);
}
