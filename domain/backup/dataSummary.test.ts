import { hasRecords } from './dataSummary';

it.each([
  [0, false],
  [1, true],
])('without a car and with documentCount %i, hasRecords is %s', (documentCount, expected) => {
  const summary = {
    carCount: 0,
    entryCount: 0,
    documentCount,
    receiptCount: 0,
    latestEntryDate: null,
  };

  expect(hasRecords(summary)).toBe(expected);
});
