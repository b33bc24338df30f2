import {
  addCalendarMonths,
  countFullMonthsBetween,
  getMonthKey,
  isCalendarDate,
  type CalendarDate,
  type MonthKey,
} from '../../calendarDate';
import { COST_FIELDS, getRecurrenceDay, SERIES_FREQUENCIES } from '../../schedules/costSeries';
import { BackupError } from '../backupError';
import { allowIntegers, allowNull, allowValues, isBoolean, isDate } from '../fieldValidators';
import { validateFields } from '../validateRecords';
import type { UncheckedRow, Version1Backup } from './version1Backup';

/** Keeps date arithmetic within the range of `Date`. */
const MAX_OCCURRENCE_INDEX = 120_000;

interface Version1Schedule {
  frequency: (typeof SERIES_FREQUENCIES)[number];
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  /** Version 1 never created an earlier occurrence again. */
  nextOccurrenceIndex: number;
  stoppedAt: CalendarDate | null;
  isStoppedByPayOff: boolean;
}

function getPeriodMonths({ frequency }: Version1Schedule): number {
  return frequency === 'yearly' ? 12 : 1;
}

function getOccurrenceDate(schedule: Version1Schedule, occurrenceIndex: number): CalendarDate {
  return addCalendarMonths(schedule.startDate, occurrenceIndex * getPeriodMonths(schedule));
}

function validateSchedule(row: UncheckedRow, location: string): Version1Schedule {
  const fields = {
    frequency: allowValues(SERIES_FREQUENCIES),
    startDate: isDate,
    endDate: allowNull(isDate),
    nextOccurrenceIndex: allowIntegers(0, MAX_OCCURRENCE_INDEX),
    stoppedAt: allowNull(isDate),
    isStoppedByPayOff: isBoolean,
  };
  const schedule = validateFields<Version1Schedule>(row, fields, location);
  if (!isCalendarDate(getOccurrenceDate(schedule, schedule.nextOccurrenceIndex)))
    throw new BackupError('invalidRecord', `${location}.nextOccurrenceIndex`);
  return schedule;
}

/** Lists the dates that version 1 had passed, whether or not it logged them. */
function listPassedDates(schedule: Version1Schedule): CalendarDate[] {
  const { startDate, stoppedAt, nextOccurrenceIndex } = schedule;
  const countBeforeStop = stoppedAt
    ? Math.floor(countFullMonthsBetween(startDate, stoppedAt) / getPeriodMonths(schedule)) + 1
    : 0;
  return Array.from({ length: Math.max(nextOccurrenceIndex, countBeforeStop) }, (_, index) =>
    getOccurrenceDate(schedule, index),
  );
}

function listDates(rows: UncheckedRow[], field: string): CalendarDate[] {
  return rows
    .map((row) => row[field])
    .filter(isDate)
    .sort();
}

/** Version 1 recorded no edit, so every entry that differs from its series counts as edited. */
function listSkippedMonths(
  row: UncheckedRow,
  schedule: Version1Schedule,
  entries: UncheckedRow[],
): MonthKey[] {
  const { startDate, endDate } = schedule;
  const uneditedEntries = entries.filter((entry) =>
    COST_FIELDS.every((field) => entry[field] === row[field]),
  );
  const loggedDates = new Set(
    listDates(uneditedEntries, 'date').filter((date) => endDate === null || date <= endDate),
  );
  const missingDates = listPassedDates(schedule).filter((date) => !loggedDates.has(date));
  const monthsBeforeStart = listDates(entries, 'date')
    .map(getMonthKey)
    .filter((month) => month < getMonthKey(startDate));
  return [...new Set([...monthsBeforeStart, ...missingDates.map(getMonthKey)])];
}

function groupRows(rows: UncheckedRow[], field: string): Map<unknown, UncheckedRow[]> {
  const groups = new Map<unknown, UncheckedRow[]>();
  for (const row of rows) {
    const group = groups.get(row[field]) ?? [];
    group.push(row);
    groups.set(row[field], group);
  }
  return groups;
}

/** Replaces each series' cursor with its skipped months, and suspends those of an archived car. */
export function upgradeSeries({ records }: Version1Backup): void {
  const entriesBySeriesId = groupRows(records.entries, 'seriesId');
  const lastStopDatesByCarId = new Map(
    Array.from(groupRows(records.costSeries, 'carId'), ([carId, rows]) => [
      carId,
      listDates(rows, 'stoppedAt').at(-1),
    ]),
  );
  const carsById = new Map(records.cars.map((car) => [car.id, car]));

  records.costSeries = records.costSeries.map((row, index) => {
    const schedule = validateSchedule(row, `costSeries[${index}]`);
    const { frequency, startDate, stoppedAt, isStoppedByPayOff } = schedule;
    const entries = entriesBySeriesId.get(row.id) ?? [];
    const car = carsById.get(row.carId);
    const isArchived = car?.archived === true;
    const runsWhileArchived = isArchived && stoppedAt === null;
    // Archiving stopped every running series, so its date is the car's latest `stoppedAt`.
    const archiveDate = lastStopDatesByCarId.get(row.carId);
    // `isStoppedByPayOff` stayed set when the series was restarted or the pay-off was deleted.
    const isSuspended = isArchived
      ? runsWhileArchived || stoppedAt === archiveDate || isStoppedByPayOff
      : isStoppedByPayOff && stoppedAt !== null && stoppedAt === car?.paidOffAt;
    return {
      ...row,
      ...getRecurrenceDay(frequency, startDate),
      stoppedAt: runsWhileArchived ? (listDates(entries, 'date').at(-1) ?? startDate) : stoppedAt,
      isSuspended,
      earlierRules: [],
      pauses: [],
      skippedMonths: listSkippedMonths(row, schedule, entries),
    };
  });
}
