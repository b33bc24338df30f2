import type { CalendarDate } from '../calendarDate';
import type { JobKey } from '../schedules/serviceJob';
import type { QuantityUnit } from '../units';

export const ENTRY_TYPES = [
  'fill',
  'service',
  'insurance',
  'tax',
  'toll',
  'parking',
  'payment',
  'other',
] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const FILL_FUELS = ['petrol', 'diesel', 'lpg', 'electric'] as const;
export type FillFuel = (typeof FILL_FUELS)[number];

export const CHARGING_LOCATIONS = ['home', 'public'] as const;
export type ChargingLocation = (typeof CHARGING_LOCATIONS)[number];

export interface Entry {
  id: string;
  carId: string;
  type: EntryType;
  date: CalendarDate;
  /** 0 when the entry was free, and null when its amount is not known. */
  amountCents: number | null;
  /** ISO 4217 code. */
  currency: string;
  /** A whole number in the car's unit. */
  odometer: number | null;
  /** In `quantityUnit`, whichever unit it was typed in. */
  quantity: number | null;
  /** Set on every fill, with or without a quantity; null on other types. */
  quantityUnit: QuantityUnit | null;
  /** Set on every stored fill; null on other types. Only `electric` is measured in kWh. */
  fuel: FillFuel | null;
  /** Null unless the fill is electric and its location was stated. */
  chargingLocation: ChargingLocation | null;
  /**
   * Currency units (not cents) per `quantityUnit`, when the price was stated. Dividing the rounded
   * amount by a small quantity does not give it back. With a `chargingLocation`, it is set only
   * when `amountCents` was derived from it.
   */
  unitPrice: number | null;
  fullTank: boolean;
  missedPreviousFill: boolean;
  note: string | null;
  /** Relative to the file store. */
  receiptPath: string | null;
  /** The repeating cost that created this entry. */
  seriesId: string | null;
  /** The jobs that a service restarts; empty for a repair and on other types. */
  jobKeys: JobKey[];
}

/** Values of the fields that an entry may leave unset. */
export const ENTRY_DEFAULTS = {
  odometer: null,
  quantity: null,
  quantityUnit: null,
  fuel: null,
  chargingLocation: null,
  unitPrice: null,
  fullTank: false,
  missedPreviousFill: false,
  note: null,
  receiptPath: null,
  seriesId: null,
  jobKeys: [],
} satisfies Partial<Entry>;

/** Users call an electric fill a charge, and every entry that is not a fill a cost. */
export function getEntryKind({
  type,
  fuel,
}: Pick<Entry, 'type' | 'fuel'>): 'fill' | 'charge' | 'cost' {
  if (type !== 'fill') return 'cost';
  return fuel === 'electric' ? 'charge' : 'fill';
}

/** The key of an entry's label and icon. */
export type DisplayType = EntryType | 'charge';

export function getDisplayType(entry: Pick<Entry, 'type' | 'fuel'>): DisplayType {
  return getEntryKind(entry) === 'charge' ? 'charge' : entry.type;
}
