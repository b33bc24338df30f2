import type { CalendarDate } from '../calendarDate';
import { findGrade } from '../fuel/fuelSelection';
import type { FuelGrade } from '../fuel/fuelStation';
import { STATION_CURRENCY, type StationQuote } from '../fuel/stationQuote';
import { parseDecimalNumber } from '../numberInput';
import { toStoredQuantity, type QuantityDisplayUnit } from '../units';
import type { ChargingLocation, FillFuel } from './entry';
import { UNIT_PRICE_DECIMAL_COUNT, type EntryFormValues } from './entryForm';

/** A price that was paid before, in currency units per litre or kWh. */
export interface RememberedPrice {
  fuel: FillFuel | null;
  chargingLocation: ChargingLocation | null;
  currency: string;
  unitPrice: number;
}

export interface PriceSources {
  station: StationQuote | undefined;
  preferredGrade: FuelGrade | null;
  /** The first that matches a fill applies. */
  rememberedPrices: RememberedPrice[];
  today: CalendarDate;
}

export interface KnownPrice {
  /** Currency units per litre or kWh. */
  unitPrice: number;
  origin: 'typed' | 'station' | 'remembered';
  /** Set on a station's price. */
  grade?: FuelGrade;
}

export const PRICE_FIELDS = ['unitPrice', 'fuel', 'chargingLocation', 'currency', 'date'] as const;
export type PriceValues = Pick<EntryFormValues, (typeof PRICE_FIELDS)[number]>;

/** Returns the typed price, else today's at the station, else the last one paid. */
export function findKnownPrice(
  { unitPrice, fuel, chargingLocation, currency, date }: PriceValues,
  displayUnit: QuantityDisplayUnit,
  { station, preferredGrade, rememberedPrices, today }: PriceSources,
): KnownPrice | null {
  const typedPrice = parseDecimalNumber(unitPrice, UNIT_PRICE_DECIMAL_COUNT);
  if (typedPrice) {
    return { unitPrice: typedPrice / toStoredQuantity(1, displayUnit), origin: 'typed' };
  }
  if (station && currency === STATION_CURRENCY && date === today) {
    const grade = findGrade(fuel, [station.grade, preferredGrade]);
    const stationPrice = grade && station.prices[grade];
    if (grade && stationPrice) return { unitPrice: stationPrice, origin: 'station', grade };
  }
  const rememberedPrice = rememberedPrices.find(
    (price) =>
      price.fuel === fuel &&
      price.chargingLocation === chargingLocation &&
      price.currency === currency,
  );
  return rememberedPrice ? { unitPrice: rememberedPrice.unitPrice, origin: 'remembered' } : null;
}

/**
 * True when `unitPrice` explains the amount, within the rounding of the amount to a cent and of the
 * quantity to a hundredth of `displayUnit`. `quantity` is in litres or kWh.
 */
export function isPriceConsistent(
  { amountCents, quantity }: { amountCents: number | null; quantity: number | null },
  unitPrice: number,
  displayUnit: QuantityDisplayUnit,
): boolean {
  if (!amountCents || !quantity) return false;
  const toleranceCents = 0.5 + toStoredQuantity(0.005, displayUnit) * unitPrice * 100;
  return Math.abs(quantity * unitPrice * 100 - amountCents) <= toleranceCents;
}

/** Returns currency units per litre or kWh; null without both an amount and a quantity. */
export function calculateUnitPrice(fill: {
  amountCents: number | null;
  quantity: number | null;
  unitPrice?: number | null;
}): number | null {
  if (!fill.amountCents || !fill.quantity) return null;
  return fill.unitPrice ?? fill.amountCents / 100 / fill.quantity;
}
