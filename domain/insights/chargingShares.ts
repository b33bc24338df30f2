import { CHARGING_LOCATIONS, type ChargingLocation } from '../entries/entry';
import { sumBy } from '../sumBy';

const CHARGING_SOURCES = [...CHARGING_LOCATIONS, 'free', 'other'] as const;
export type ChargingSource = (typeof CHARGING_SOURCES)[number];

/** The sum of the charges that share a location, a currency and a kind of amount. */
export interface ChargeSubtotal {
  chargingLocation: ChargingLocation | null;
  currency: string;
  /** 0 for free charges, and null for those whose amount is not known. */
  amountCents: number | null;
  /** In kWh. */
  quantity: number;
}

export interface ChargingShare {
  source: ChargingSource;
  /** In kWh. */
  quantity: number;
  /** From 0 to 1. */
  share: number;
  /** Currency units (not cents) per kWh, over the charges whose amount is known. */
  averagePrices: { currency: string; price: number }[];
}

function getSource({ chargingLocation, amountCents }: ChargeSubtotal): ChargingSource {
  return chargingLocation ?? (amountCents === 0 ? 'free' : 'other');
}

function sumQuantities(subtotals: ChargeSubtotal[]): number {
  return sumBy(subtotals, ({ quantity }) => quantity);
}

function listAveragePrices(subtotals: ChargeSubtotal[]): ChargingShare['averagePrices'] {
  const paidSubtotals = subtotals.filter(({ amountCents }) => amountCents);
  const currencies = new Set(paidSubtotals.map(({ currency }) => currency));
  return Array.from(currencies, (currency) => {
    const pricedSubtotals = subtotals.filter(
      (subtotal) => subtotal.currency === currency && subtotal.amountCents !== null,
    );
    const totalCents = sumBy(pricedSubtotals, ({ amountCents }) => amountCents ?? 0);
    return { currency, price: totalCents / 100 / sumQuantities(pricedSubtotals) };
  });
}

/** Returns an empty list unless a charge states its location. */
export function calculateChargingShares(subtotals: ChargeSubtotal[]): ChargingShare[] {
  if (subtotals.every(({ chargingLocation }) => chargingLocation === null)) return [];
  const totalQuantity = sumQuantities(subtotals);
  return CHARGING_SOURCES.map((source) => {
    const sourceSubtotals = subtotals.filter((subtotal) => getSource(subtotal) === source);
    const quantity = sumQuantities(sourceSubtotals);
    const averagePrices = listAveragePrices(sourceSubtotals);
    return { source, quantity, share: quantity / totalQuantity, averagePrices };
  }).filter(({ quantity }) => quantity > 0);
}
