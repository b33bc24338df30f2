import { sql } from 'drizzle-orm';
import type { Entry } from '@/domain/entries/entry';
import type { Database } from './connection';
import { insertEntries } from './entries';
import { runWithoutSchemaObjects } from './schemaObjects';

const INSERT_TRIGGER_NAMES = ['entry_totals_after_insert', 'revision_after_entries_insert'];

interface Subtotal extends Pick<Entry, 'carId' | 'type' | 'currency' | 'seriesId'> {
  amountCents: number;
  entryCount: number;
}

/** An import has few subtotals, so searching them is faster than a key per entry or SQL's `group by`. */
function calculateSubtotals(entries: Entry[]): Subtotal[] {
  const subtotals: Subtotal[] = [];
  for (const { carId, type, currency, seriesId, amountCents } of entries) {
    if (amountCents === null) continue;
    const subtotal = subtotals.find(
      (other) =>
        other.type === type &&
        other.currency === currency &&
        other.carId === carId &&
        other.seriesId === seriesId,
    );
    if (subtotal) {
      subtotal.amountCents += amountCents;
      subtotal.entryCount += 1;
    } else {
      subtotals.push({ carId, type, currency, seriesId, amountCents, entryCount: 1 });
    }
  }
  return subtotals;
}

/**
 * Has the effect of `insertEntries`, and is faster for thousands of entries, because it does the work
 * of the insert triggers once. Call it inside a transaction.
 */
export function appendEntries(database: Database, newEntries: Entry[]): void {
  runWithoutSchemaObjects(database, sql`name in ${INSERT_TRIGGER_NAMES}`, () =>
    insertEntries(database, newEntries),
  );
  for (const subtotal of calculateSubtotals(newEntries)) {
    const { carId, type, currency, seriesId, amountCents, entryCount } = subtotal;
    database.run(sql`
      insert into entry_totals
      values (${carId}, ${type}, ${currency}, ${seriesId ?? ''}, ${amountCents}, ${entryCount})
      on conflict do update set
        amount_cents = amount_cents + excluded.amount_cents,
        entry_count = entry_count + excluded.entry_count`);
  }
  database.run(sql`update backup_state set revision = revision + 1`);
}
