import type { EntryFormSource } from '@/database/views/entryFormSource';
import type { CalendarDate } from '@/domain/calendarDate';
import { getQuantityDisplayUnit, resolveQuantityUnit } from '@/domain/settings/displayUnits';
import type { Entry, EntryType } from '@/domain/entries/entry';
import { QUANTITY_DECIMAL_COUNT, type EntryFormValues } from '@/domain/entries/entryForm';
import type { Settings } from '@/domain/settings/settings';
import { toDisplayQuantity } from '@/domain/units';
import type { PickedFile } from '@/services/attachmentPicker';
import type { NumberFormatters } from '@/utils/numberFormat';

export const STATION_CURRENCY = 'EUR';

export interface EntryPrefill {
  type?: EntryType;
  /** `pricePerLitre` is in euros. */
  station?: { name: string; pricePerLitre: number };
  /** A photo captured while Android had destroyed the app's activity. */
  recoveredPhotos?: PickedFile[];
}

export function createNewEntryValues(
  { initialProfile: { car }, lastQuantityUnit }: EntryFormSource,
  { type = 'fill', station }: EntryPrefill,
  settings: Settings,
  today: CalendarDate,
): EntryFormValues {
  return {
    type,
    carId: car.id,
    date: today,
    amount: '',
    currency: station ? STATION_CURRENCY : settings.currency,
    odometer: '',
    quantity: '',
    quantityUnit: station ? 'L' : resolveQuantityUnit(car.fuelType, lastQuantityUnit),
    fullTank: true,
    missedPreviousFill: false,
    isScheduledService: true,
    note: station?.name ?? '',
    receiptPath: '',
    frequency: 'never',
    seriesEnd: '',
  };
}

/** Returns only the values that `entry` has. The others keep those of a new entry. */
export function createStoredEntryValues(
  entry: Entry,
  settings: Settings,
  { formatInputAmount, formatInputNumber }: NumberFormatters,
): Partial<EntryFormValues> {
  const { type, carId, date, currency, quantity, quantityUnit, fullTank, missedPreviousFill } =
    entry;
  const values = {
    type,
    carId,
    date,
    currency,
    isScheduledService: entry.jobKeys.length > 0,
    amount: formatInputAmount(entry.amountCents),
    odometer: formatInputNumber(entry.odometer),
    note: entry.note ?? '',
    receiptPath: entry.receiptPath ?? '',
  };
  if (quantityUnit === null) return values;
  const displayQuantity =
    quantity && toDisplayQuantity(quantity, getQuantityDisplayUnit(settings, quantityUnit));
  return {
    ...values,
    quantity: formatInputNumber(displayQuantity, QUANTITY_DECIMAL_COUNT),
    quantityUnit,
    fullTank,
    missedPreviousFill,
  };
}
