import { getTableColumns, type Column, type Table } from 'drizzle-orm';
import fc from 'fast-check';
import * as schema from '@/database/schema';
import type { BackupRecords } from '@/domain/backup/backup';
import { addCalendarDays } from '@/domain/calendarDate';
import { getQuantityUnit } from '@/domain/entries/fillFuel';
import { getRuleInMonth } from '@/domain/schedules/costSeries';

const DATE_FIELD_PATTERN = /^(date|until)$|(Date|At|Until)$/;
const JOB_KEY_ARBITRARY = fc.constantFrom('general', 'oil', 'custom:"Wipers", rear');

function createValueArbitrary(field: string, column: Column): fc.Arbitrary<unknown> {
  if (column.enumValues) return fc.constantFrom(...column.enumValues);
  if (column.dataType === 'boolean') return fc.boolean();
  if (field === 'dayOfMonth' || field === 'monthOfYear') return fc.integer({ min: 1, max: 12 });
  if (field === 'pauses')
    return fc.constant([{ afterDate: '2020-01-05', beforeDate: '2020-06-05' }]);
  if (field === 'skippedMonths') return fc.subarray(['2020-08', '2021-01']);
  if (column.getSQLType() === 'integer') return fc.integer({ min: 1, max: 5_000 });
  if (column.getSQLType() === 'real') return fc.double({ min: 0.0001, max: 9_999, noNaN: true });
  if (field === 'id') return fc.noBias(fc.uuid());
  if (/currency$/i.test(field)) return fc.constantFrom('EUR', 'GBP', 'JPY');
  if (field === 'jobKey') return JOB_KEY_ARBITRARY;
  if (field === 'jobKeys') return fc.uniqueArray(JOB_KEY_ARBITRARY);
  if (field === 'provinceId') return fc.constantFrom('01', '28');
  if (field.endsWith('Path')) return fc.nat(20).map((index) => `attachments/${index}.jpg`);
  if (DATE_FIELD_PATTERN.test(field))
    return fc.nat(9_000).map((dayCount) => addCalendarDays('2000-01-01', dayCount));
  return fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
}

/** Derived from the table, so that a new column is generated without a change here. */
export function createRowArbitrary<Source extends Table>(
  table: Source,
): fc.Arbitrary<Source['$inferSelect']> {
  const fields = Object.entries<Column>(getTableColumns(table)).map(([field, column]) => {
    const value = createValueArbitrary(field, column);
    return [field, column.notNull ? value : fc.option(value)] as const;
  });
  return fc.record(Object.fromEntries(fields));
}

function createRowsArbitrary<Source extends Table>(table: Source, maxLength: number) {
  return fc.array(createRowArbitrary(table), { maxLength });
}

/** One car and its records. Series are stopped, because a restore adds a running one's due entries. */
export const carRecordsArbitrary: fc.Arbitrary<BackupRecords> = fc
  .record({
    car: createRowArbitrary(schema.cars),
    terms: createRowsArbitrary(schema.terms, 1),
    finances: createRowsArbitrary(schema.finances, 1),
    carOutcomes: createRowsArbitrary(schema.carOutcomes, 2),
    costSeries: createRowsArbitrary(schema.costSeries, 2),
    serviceJobs: createRowsArbitrary(schema.serviceJobs, 1),
    entries: createRowsArbitrary(schema.entries, 8),
    odometerReadings: fc.uniqueArray(createRowArbitrary(schema.odometerReadings), {
      maxLength: 3,
      selector: ({ date }) => date,
    }),
    milestones: createRowsArbitrary(schema.milestones, 3),
    documents: createRowsArbitrary(schema.documents, 2),
    documentFiles: createRowsArbitrary(schema.documentFiles, 3),
    dismissals: createRowsArbitrary(schema.dismissals, 1),
    carImports: createRowsArbitrary(schema.carImports, 1),
    originalEntries: createRowsArbitrary(schema.originalEntries, 2),
    answers: fc.dictionary(fc.string(), fc.string()),
  })
  .map(({ car, ...rows }) => {
    const assignCar = <Row>(row: Row): Row => ({ ...row, carId: car.id });
    return {
      cars: [car],
      terms: rows.terms
        .filter(({ startDate, endDate }) => endDate === null || endDate > startDate)
        .map(assignCar),
      finances: rows.finances.map(assignCar),
      carOutcomes: rows.carOutcomes.map((outcome) => ({
        ...assignCar(outcome),
        finalReadingId: rows.odometerReadings[0]?.id ?? null,
        settlementEntryId: rows.entries[0]?.id ?? null,
        photoDocumentId: rows.documents[0]?.id ?? null,
        previousState: {
          ownership: car.ownership,
          archiveDate: car.paidOffAt,
          term: rows.terms.map(assignCar)[0] ?? null,
          readings: rows.odometerReadings.map(assignCar),
          entryOdometer: null,
        },
      })),
      costSeries: rows.costSeries.map((row) => {
        const type = row.type === 'fill' ? 'other' : row.type;
        const series = { ...assignCar(row), type, stoppedAt: '1999-12-31', earlierRules: [] };
        const earlierRule = { ...getRuleInMonth(series, '2020-01'), beforeMonth: '2020-01' };
        return { ...series, earlierRules: [earlierRule] };
      }),
      serviceJobs: rows.serviceJobs
        .filter(({ intervalMonths, intervalDistance }) => intervalMonths ?? intervalDistance)
        .map(assignCar),
      entries: rows.entries.map((entry, index) => ({
        ...assignCar(entry),
        fuel: entry.type === 'fill' ? (entry.fuel ?? 'petrol') : null,
        quantityUnit: entry.type === 'fill' ? getQuantityUnit(entry.fuel ?? 'petrol') : null,
        seriesId: rows.costSeries[index]?.id ?? null,
      })),
      odometerReadings: rows.odometerReadings.map(assignCar),
      milestones: rows.milestones.map(assignCar),
      documents: rows.documents.map((document, index) => ({
        ...document,
        carId: document.carId === null ? null : car.id,
        replacedById: rows.documents[index + 1]?.id ?? null,
      })),
      documentFiles: rows.documents.flatMap(({ id }) =>
        rows.documentFiles.map((file, sortIndex) => ({ ...file, documentId: id, sortIndex })),
      ),
      dismissals: rows.dismissals.map((dismissal) => assignCar({ ...dismissal, itemKey: car.id })),
      carImports: rows.carImports.map((carImport) => ({
        ...assignCar(carImport),
        importId: car.id,
        createdCarFields: carImport.createdCarFields ? ['name'] : null,
        readingIds: rows.odometerReadings.map(({ id }) => id),
      })),
      originalEntries: rows.entries
        .slice(0, rows.originalEntries.length)
        .map(({ id }, index) => ({ ...rows.originalEntries[index]!, entryId: id })),
      importAnswers: [{ headerKey: car.id, answers: { ...rows.answers } }],
    };
  });
