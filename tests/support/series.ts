import { selectSeriesList } from '@/database/costSeries';
import type { CalendarDate } from '@/domain/calendarDate';
import type { CarFormValues } from '@/domain/cars/carFormSchema';
import { parseCarForm, parseFirstPaymentDate } from '@/domain/cars/parseCarForm';
import type { Entry } from '@/domain/entries/entry';
import type { CostSeries } from '@/domain/schedules/costSeries';
import { saveCar, type CarSaveRequest } from '@/operations/cars/saveCar';
import { createDueEntries } from '@/operations/schedules/createDueEntries';
import { listStoredEntries } from './records';
import type { TestContext } from './testContext';

/** Sets the clock to `date` and creates the due entries, as a launch does. */
export function launchOnDate(context: TestContext, date: CalendarDate): void {
  context.clock.setTime(`${date}T12:00`);
  createDueEntries(context);
}

/** Saves what the Car Editor submits for `values`. Returns the car's ID. */
export function saveCarForm(
  context: TestContext,
  values: CarFormValues,
  options: Partial<CarSaveRequest> = {},
): string {
  return saveCar(context, {
    draft: parseCarForm(values),
    firstPaymentDate: parseFirstPaymentDate(values),
    ...options,
  });
}

export function getFirstSeries({ database }: TestContext): CostSeries {
  return selectSeriesList(database)[0]!;
}

export function getEntryOn(context: TestContext, date: CalendarDate): Entry {
  const entry = listStoredEntries(context).find((candidate) => candidate.date === date);
  if (!entry) throw new Error(`No entry with date: ${date}`);
  return entry;
}

export function listEntryDates(context: TestContext): CalendarDate[] {
  return listStoredEntries(context).map(({ date }) => date);
}

export function listEntryAmounts(context: TestContext): Entry['amountCents'][] {
  return listStoredEntries(context).map(({ amountCents }) => amountCents);
}
