import { parseEntries } from '@/tests/support/historyFiles';
import type { ColumnMapping } from '../importOptions';
import { assignColumnRole, findMissingField } from './columnMapping';

it('applies a chosen mapping instead of the proposal', async () => {
  const entries = await parseEntries(['Date,Cost,My share', '2024-01-05,60,20'], {
    columns: { date: 0, amount: 2 },
  });

  expect(entries).toMatchObject([{ amountCents: 2000 }]);
});

describe('assignColumnRole', () => {
  it('keeps one column per field', () => {
    expect(assignColumnRole({ amount: 1, note: 2 }, 2, 'amount')).toEqual({
      amount: 2,
      costTypes: {},
    });
  });

  it('allows several columns of one entry type', () => {
    expect(assignColumnRole({ amount: 1, costTypes: { 2: 'service' } }, 1, 'service')).toEqual({
      costTypes: { 1: 'service', 2: 'service' },
    });
  });

  it('removes a cost column for a null role', () => {
    expect(assignColumnRole({ costTypes: { 1: 'fill', 2: 'toll' } }, 2, null)).toEqual({
      costTypes: { 1: 'fill' },
    });
  });
});

it.each<[ColumnMapping, string | null]>([
  [{ amount: 1 }, 'date'],
  [{ date: 0, quantity: 1, costTypes: {} }, 'amount'],
  [{ date: 0, quantity: 1, unitPrice: 2 }, null],
  [{ date: 0, costTypes: { 1: 'toll' } }, null],
])('finds that %j lacks the field %s', (columns, expected) => {
  expect(findMissingField(columns)).toBe(expected);
});
