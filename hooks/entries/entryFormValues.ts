import type { EntryFormSource } from '@/database/views/entryFormSource';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/cars/car';
import { getQuantityDisplayUnit } from '@/domain/settings/displayUnits';
import type { Entry, EntryType, FillFuel } from '@/domain/entries/entry';
import {
  QUANTITY_DECIMAL_COUNT,
  type AmountKind,
  type EntryFormValues,
} from '@/domain/entries/entryForm';
import { CAR_FUELS } from '@/domain/entries/fillFuel';
import { getFillDefaults, getUsualFuel, type RecentFill } from '@/domain/entries/recentFills';
import { isPriceConsistent } from '@/domain/entries/fillPricing';
import { GRADE_FUELS } from '@/domain/fuel/fuelSelection';
import { STATION_CURRENCY, type StationQuote } from '@/domain/fuel/stationQuote';
import { listDueJobKeys } from '@/domain/schedules/jobForecast';
import type { JobKey } from '@/domain/schedules/serviceJob';
import type { Settings } from '@/domain/settings/settings';
import { toDisplayQuantity } from '@/domain/units';
import type { NumberFormatters } from '@/utils/numberFormat';

export interface EntryPrefill {
  type?: EntryType;
  date?: CalendarDate;
  currency?: string;
  station?: StationQuote;
  /** The job to preselect. Defaults to the car's due and overdue jobs. */
  jobKey?: JobKey;
}

/** At a station, returns the browsed fuel if the car takes it, and otherwise the car's main one. */
export function getInitialFuel(
  car: Car,
  recentFills: RecentFill[],
  station: StationQuote | undefined,
): FillFuel {
  if (!station) return getUsualFuel(recentFills, car);
  const carFuels = CAR_FUELS[car.fuelType];
  return carFuels.find((fuel) => fuel === GRADE_FUELS[station.grade]) ?? carFuels[0];
}

function getAmountKind(amountCents: number | null): AmountKind {
  if (amountCents === null) return 'unknown';
  return amountCents === 0 ? 'free' : 'paid';
}

export function createNewEntryValues(
  { initialProfile: { car }, recentFills, serviceSchedules }: EntryFormSource,
  { type = 'fill', date, currency, station, jobKey }: EntryPrefill,
  settings: Settings,
  today: CalendarDate,
): EntryFormValues {
  const fuel = getInitialFuel(car, recentFills, station);
  return {
    type,
    carId: car.id,
    date: date ?? today,
    amountKind: 'paid',
    amount: '',
    currency: station ? STATION_CURRENCY : (currency ?? settings.currency),
    odometer: '',
    quantity: '',
    unitPrice: '',
    derivedField: null,
    fuel,
    ...getFillDefaults(recentFills, car.id, fuel),
    missedPreviousFill: false,
    jobKeys: jobKey ? [jobKey] : listDueJobKeys(serviceSchedules, car.id),
    note: station?.name ?? '',
    receiptPath: '',
    frequency: 'never',
    seriesEnd: '',
  };
}

/** A charge at home or in public has a `unitPrice` only when its amount was derived from it. */
function hasDerivedAmount(entry: Entry): boolean {
  if (entry.chargingLocation === null || entry.unitPrice === null) return false;
  return isPriceConsistent(entry, entry.unitPrice, 'kWh');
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
    jobKeys: entry.jobKeys,
    amountKind: getAmountKind(entry.amountCents),
    amount: entry.amountCents ? formatInputAmount(entry.amountCents, currency) : '',
    odometer: formatInputNumber(entry.odometer),
    note: entry.note ?? '',
    receiptPath: entry.receiptPath ?? '',
  };
  if (quantityUnit === null || entry.fuel === null) return values;
  const displayQuantity =
    quantity && toDisplayQuantity(quantity, getQuantityDisplayUnit(settings, quantityUnit));
  return {
    ...values,
    quantity: formatInputNumber(displayQuantity, QUANTITY_DECIMAL_COUNT),
    derivedField: hasDerivedAmount(entry) ? 'amount' : null,
    fuel: entry.fuel,
    chargingLocation: entry.chargingLocation,
    fullTank,
    missedPreviousFill,
  };
}
