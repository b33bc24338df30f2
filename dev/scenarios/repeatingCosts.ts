import { addCalendarDays, addCalendarMonths } from '@/domain/calendarDate';
import { ENTRY_DEFAULTS } from '@/domain/entries/entry';
import { getToday, type AppContext } from '@/operations/appContext';
import { changeOwnership } from '@/operations/cars/changeOwnership';
import { saveCar } from '@/operations/cars/saveCar';
import { saveEntry } from '@/operations/entries/saveEntry';
import { addCarOnDate, createCarDraft, createTermDraft } from './drafts';

/** A lease that logs its fees, a financed car with manual series, and an archived car with one. */
export async function seedRepeatingCosts(context: AppContext): Promise<void> {
  const today = getToday(context);
  const term = createTermDraft(addCalendarMonths(today, -12), {
    startOdometer: 12,
    monthlyFeeCents: 35_000,
    excessRate: 0.08,
    toleranceDistance: 500,
  });
  saveCar(context, {
    draft: createCarDraft({ name: 'León', ownership: 'leased', odometer: 8_012, term }),
    firstPaymentDate: term.startDate,
  });
  const finance = { endDate: addCalendarMonths(today, 8), monthlyPayment: 28_900, currency: 'EUR' };
  const financedCarId = addCarOnDate(context, today, {
    ownership: 'financed',
    odometer: 61_480,
    finance,
  });
  const archivedCarId = addCarOnDate(context, today, { name: 'Ibiza', odometer: 148_200 });

  const costs = [
    [financedCarId, 'payment', 28_900, 'monthly'],
    [financedCarId, 'insurance', 38_600, 'yearly'],
    [archivedCarId, 'parking', 6_000, 'monthly'],
  ] as const;
  const date = addCalendarDays(addCalendarMonths(today, -6), -3);
  for (const [carId, type, amountCents, frequency] of costs) {
    const entry = { ...ENTRY_DEFAULTS, carId, type, amountCents, date, currency: 'EUR' };
    await saveEntry(context, entry, { frequency, endDate: null });
  }
  changeOwnership(context, archivedCarId, { archived: true, date: addCalendarMonths(today, -3) });
}
