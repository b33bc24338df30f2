import { upsertSeries } from '@/database/costSeries';
import type { Repetition } from '@/domain/schedules/costSeries';
import type { Entry } from '@/domain/entries/entry';
import type { AppContext } from '../appContext';
import { createDueEntries } from './createDueEntries';

/**
 * Starts a series whose first occurrence is `entry`, and creates the later ones that are already
 * due. Returns its ID. Call it inside the transaction that writes `entry`.
 */
export function startSeries(context: AppContext, entry: Entry, repetition: Repetition): string {
  const { carId, type, amountCents, currency, note, date } = entry;
  if (!amountCents) throw new Error(`Cannot repeat an entry with amountCents: ${amountCents}`);
  const id = context.generateId();
  upsertSeries(context.database, {
    ...repetition,
    id,
    carId,
    type,
    amountCents,
    currency,
    note,
    startDate: date,
    nextOccurrenceIndex: 1,
    isContractPayment: false,
    stoppedAt: null,
    isStoppedByPayOff: false,
  });
  createDueEntries(context);
  return id;
}
