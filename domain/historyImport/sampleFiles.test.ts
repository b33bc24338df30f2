import { readFileSync } from 'node:fs';
import type { ImportedEntry, ParsedHistory } from './parsedHistory';
import { parseHistoryFile } from './parseHistoryFile';
import type { ImportAnswers } from './questions';

function parseSample(name: string, answers?: ImportAnswers): Promise<ParsedHistory> {
  return parseHistoryFile(readFileSync(`tests/fixtures/historyImport/${name}.csv`), answers);
}

function listValues({ cars }: ParsedHistory, field: keyof ImportedEntry): unknown[] {
  return cars.flatMap(({ entries }) => entries.map((entry) => entry[field]));
}

it.each<[string, keyof ImportedEntry, unknown[]]>([
  ['missing-amount', 'type', ['fill', 'service']],
  ['missing-amount', 'amountCents', [null, 0]],
  ['service-log', 'date', ['2025-03-05', '2025-06-19', '2025-09-02']],
  ['service-log', 'type', ['service', 'service', 'service']],
  ['charge-as-payment', 'quantity', [30, 40]],
  ['charge-as-payment', 'quantityUnit', ['kWh', 'kWh']],
  ['pressure-as-amount', 'amountCents', [3200, 3410, 5280]],
  ['partial-code', 'fullTank', [true, false]],
  ['french-flags', 'fullTank', [true, false, true]],
  ['constant-odometer', 'odometer', [null, null]],
  ['second-date-column', 'date', ['2024-03-01', '2024-03-15']],
  ['compact-date', 'date', ['2024-03-01', '2024-03-15']],
  ['split-date', 'date', ['2024-03-01', '2024-03-15']],
  ['month-rows', 'amountCents', [12050, 4500, 1000, 9820, 4500, 13000, 4500, 600]],
  ['negative-amounts', 'amountCents', [5425, 4500, 5090]],
  ['dated-subtotal', 'amountCents', [5000, 6000, 5500, 30000]],
  ['purchase-and-parts', 'type', ['service']],
  ['expense-header', 'type', ['fill', 'insurance', 'fill', 'tax', 'parking']],
  ['expense-header', 'note', [null, null, null, 'Road tax', null]],
  ['lubelogger-header', 'type', ['insurance', 'fill', 'tax', 'parking', 'service']],
  [
    'fuel-descriptions',
    'type',
    [...Array<string>(7).fill('fill'), 'toll', 'parking', 'tax', 'fill'],
  ],
  ['fuelio-two-tanks', 'fuel', ['lpg', 'petrol', 'lpg', 'lpg', 'lpg', 'petrol', 'lpg']],
  ['simply-auto', 'type', ['fill', 'fill', 'service']],
  ['simply-auto', 'fullTank', [true, false, false]],
  ['roadtrip-german', 'amountCents', [6400, 1980, 6300]],
  ['roadtrip-german', 'fullTank', [true, false, true]],
])('reads %s without a question, with the %s values %j', async (name, field, expected) => {
  const history = await parseSample(name);

  expect(history.unresolvedQuestions).toEqual([]);
  expect(listValues(history, field)).toEqual(expected);
});

it.each([
  ['missing-amount', [{ readings: [{ date: '2024-03-29', odometer: 2000 }] }]],
  ['readings-only', [{ readings: [{ odometer: 1200 }, { odometer: 2350 }, { odometer: 3600 }] }]],
  ['numeric-car-id', [{ name: '1' }, { name: '2' }]],
  ['purchase-and-parts', [{ purchase: { amountCents: 900000, date: '2024-03-01' } }]],
  ['fuelio-two-tanks', [{ fuelType: 'lpg' }]],
  ['simply-auto', [{ name: 'Blue Hatch', readings: [{ date: '2024-03-20', odometer: 42400 }] }]],
])('reads the cars of %s as %j', async (name, expected) => {
  expect((await parseSample(name)).cars).toMatchObject(expected);
});

describe.each<[string, string, string, keyof ImportedEntry, unknown[]]>([
  ['energy-as-amount', 'column', 'energy', 'quantity', [14.2, 21.3]],
  ['grouped-amount', 'decimalSeparator', ',', 'amountCents', [15_000_000, 25_000_000, 30_000_000]],
  ['unknown-currency', 'unknownCurrency', 'excluded', 'amountCents', [3150]],
])('%s', (name, kind, answer, field, expected) => {
  it(`has one unresolved question, of kind ${kind}`, async () => {
    expect((await parseSample(name)).unresolvedQuestions).toMatchObject([{ kind }]);
  });

  it(`follows the answer "${answer}"`, async () => {
    const { unresolvedQuestions } = await parseSample(name);
    const answers = Object.fromEntries(unresolvedQuestions.map(({ key }) => [key, answer]));

    expect(listValues(await parseSample(name, answers), field)).toEqual(expected);
  });
});
