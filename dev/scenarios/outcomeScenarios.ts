import { updateCar } from '@/database/cars';
import { addCalendarDays, addCalendarMonths } from '@/domain/calendarDate';
import { ENTRY_DEFAULTS } from '@/domain/entries/entry';
import { getToday, type AppContext } from '@/operations/appContext';
import { saveEntry } from '@/operations/entries/saveEntry';
import { saveOutcome } from '@/operations/outcomes/saveOutcome';
import { syncContractSeries } from '@/operations/schedules/syncContractSeries';
import { addCarOnDate, createTermDraft } from './drafts';
import { createCosts, createFills } from './entrySeeds';
import { createCarPhoto } from './files/createCarPhoto';
import { writeStagedFile } from './seedDocument';
import { seedEntries } from './seedEntries';

const FUEL = { quantityPer100: 5.4, unitPrice: 1.42, quantityUnit: 'L' } as const;

/** Bought for €15,900 four years ago and now worth €10,500. Returns its ID. */
export function seedOwnedCar(context: AppContext): string {
  const today = getToday(context);
  const start = { date: addCalendarMonths(today, -48), odometer: 24_300 };
  const carId = addCarOnDate(context, start.date, {
    name: 'Duster',
    make: 'Dacia',
    model: 'Duster',
    odometer: start.odometer,
    purchasePriceCents: 1_590_000,
    purchaseCurrency: 'EUR',
    purchaseDate: start.date,
    purchaseOdometer: start.odometer,
  });
  updateCar(context.database, carId, {
    plate: '0000 EEE',
    bodyStyle: 'suv',
    paint: 'teal',
    estimatedValueCents: 1_050_000,
    estimatedValueDate: today,
  });
  seedEntries(context, carId, [
    ...createFills({
      ...FUEL,
      start,
      end: { date: addCalendarDays(today, -4), odometer: 84_200 },
      fillCount: 80,
    }),
    ...[47, 35, 23, 11].flatMap((monthsAgo) =>
      createCosts(today, [
        [monthsAgo, 'insurance', 46_000, 'Todo riesgo'],
        [monthsAgo, 'tax', 13_000, 'Impuesto de circulación'],
        [monthsAgo - 6, 'toll', 8_500, 'Vacaciones'],
        [monthsAgo - 9, 'service', 56_750, 'Revisión anual'],
      ]),
    ),
  ]);
  return carId;
}

export function seedOwnedCarWithForeignToll(context: AppContext): void {
  const date = addCalendarMonths(getToday(context), -5);
  const carId = seedOwnedCar(context);
  seedEntries(context, carId, [{ type: 'toll', date, amountCents: 4_000, currency: 'CHF' }]);
}

/** A lease with monthly parking that ended two months ago and is not answered. Resolves to its car's ID. */
export async function seedEndedLease(context: AppContext): Promise<string> {
  const today = getToday(context);
  const start = { date: addCalendarMonths(today, -38), odometer: 12 };
  const carId = addCarOnDate(context, start.date, {
    name: 'Polo',
    make: 'Volkswagen',
    model: 'Polo',
    ownership: 'leased',
    odometer: start.odometer,
    depositCents: 360_000,
    finalPaymentCents: 1_180_000,
    term: createTermDraft(start.date, {
      startOdometer: start.odometer,
      monthlyFeeCents: 30_000,
      excessRate: 0.08,
    }),
  });
  const end = { date: addCalendarDays(today, -70), odometer: 31_600 };
  seedEntries(context, carId, createFills({ ...FUEL, start, end, fillCount: 45 }));
  syncContractSeries(context, carId, start.date);
  const parking = {
    ...ENTRY_DEFAULTS,
    carId,
    type: 'parking',
    amountCents: 6_000,
    currency: 'EUR',
  } as const;
  await saveEntry(
    context,
    { ...parking, date: addCalendarDays(today, -370) },
    { frequency: 'monthly', endDate: null },
  );
  return carId;
}

export async function seedReturnedLease(context: AppContext): Promise<void> {
  const carId = await seedEndedLease(context);
  updateCar(context.database, carId, { paint: 'yellow' });
  const files = [await writeStagedFile(context, createCarPhoto())];
  await saveOutcome(context, carId, {
    kind: 'returned',
    date: addCalendarMonths(getToday(context), -2),
    odometer: 32_012,
    settlement: { amountCents: 16_000, note: 'Liquidación de fin de contrato' },
    photos: { files, title: 'Estado en la devolución' },
  });
}

export async function seedBoughtLease(context: AppContext): Promise<void> {
  const carId = await seedEndedLease(context);
  const today = getToday(context);
  await saveOutcome(context, carId, {
    kind: 'bought',
    date: addCalendarMonths(today, -2),
    priceCents: 1_180_000,
  });
  updateCar(context.database, carId, { estimatedValueCents: 1_300_000, estimatedValueDate: today });
}
