import type { CalendarDate } from '../calendarDate';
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

export interface Entry {
  id: string;
  carId: string;
  type: EntryType;
  date: CalendarDate;
  amountCents: number;
  /** ISO 4217 code. */
  currency: string;
  /** A whole number in the car's unit. */
  odometer: number | null;
  /** In `quantityUnit`, whichever unit it was typed in. */
  quantity: number | null;
  /** Set on every fill, with or without a quantity; null on other types. */
  quantityUnit: QuantityUnit | null;
  fullTank: boolean;
  missedPreviousFill: boolean;
  note: string | null;
  /** Relative to the file store. */
  receiptPath: string | null;
  /** The repeating cost that created this entry. */
  seriesId: string | null;
  /** True for a service that restarts the service interval; false for a repair. */
  isScheduledService: boolean;
}

/** Values of the fields that an entry may leave unset. */
export const ENTRY_DEFAULTS = {
  odometer: null,
  quantity: null,
  quantityUnit: null,
  fullTank: false,
  missedPreviousFill: false,
  note: null,
  receiptPath: null,
  seriesId: null,
  isScheduledService: false,
} satisfies Partial<Entry>;
