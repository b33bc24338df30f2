import { getYear, type CalendarDate } from '../calendarDate';
import type { DistanceUnit } from '../units';
import type { CarPicture } from './carPicture';

export const FUEL_TYPES = ['petrol', 'diesel', 'electric', 'hybrid', 'lpg'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export const OWNERSHIP_TYPES = ['owned', 'leased', 'financed', 'subscription', 'borrowed'] as const;
export type Ownership = (typeof OWNERSHIP_TYPES)[number];

export const CAP_PERIODS = ['year', 'month', 'total'] as const;
export type CapPeriod = (typeof CAP_PERIODS)[number];

export interface CarPurchase {
  /** Set together with `purchaseCurrency`. */
  purchasePriceCents: number | null;
  purchaseCurrency: string | null;
  purchaseDate: CalendarDate | null;
  /** In the car's unit. It is no reading. */
  purchaseOdometer: number | null;
}

export const EMPTY_PURCHASE: CarPurchase = {
  purchasePriceCents: null,
  purchaseCurrency: null,
  purchaseDate: null,
  purchaseOdometer: null,
};

interface CarAmounts {
  /** In the currency of the car's term or finance, as is `finalPaymentCents`. */
  depositCents: number | null;
  /** The balloon payment of finance, or the price at which a lease can be bought. */
  finalPaymentCents: number | null;
  /** The driver's estimate, in the currency that the car was bought in. */
  estimatedValueCents: number | null;
  estimatedValueDate: CalendarDate | null;
}

export const EMPTY_AMOUNTS: CarAmounts = {
  depositCents: null,
  finalPaymentCents: null,
  estimatedValueCents: null,
  estimatedValueDate: null,
};

export interface Car extends CarPicture, CarAmounts, CarPurchase {
  id: string;
  name: string;
  make: string | null;
  model: string | null;
  year: number | null;
  vin: string | null;
  plate: string | null;
  fuelType: FuelType;
  unit: DistanceUnit;
  ownership: Ownership;
  paidOffAt: CalendarDate | null;
  wasFinanced: boolean;
  /** Derived from the latest entry or reading, together with `odometerUpdatedAt`. */
  odometer: number;
  odometerUpdatedAt: CalendarDate;
  archived: boolean;
  createdAt: CalendarDate;
}

/** The contract of a leased, subscription or distance-capped financed car. */
export interface Term {
  carId: string;
  startDate: CalendarDate;
  /** Null for a subscription that renews monthly. */
  endDate: CalendarDate | null;
  /** The total for the term, or the monthly allowance when `endDate` is null. Null is no limit. */
  capDistance: number | null;
  /** The period in which the cap was entered. Only the Car Editor reads it. */
  capPeriod: CapPeriod;
  startOdometer: number;
  /** ISO 4217 code of `monthlyFeeCents`, `excessRate` and `refundRate`. */
  currency: string;
  monthlyFeeCents: number | null;
  /** Currency units (not cents) per km or mile, with at most four decimals. */
  excessRate: number | null;
  /** Currency units per unused km or mile, with at most four decimals. */
  refundRate: number | null;
  /** Distance above the cap that is not charged. */
  toleranceDistance: number | null;
  /** Set together with `acceptedOverrunDistance` when the driver accepts an overrun. */
  overrunAcceptedUntil: CalendarDate | null;
  acceptedOverrunDistance: number | null;
}

export interface Finance {
  carId: string;
  endDate: CalendarDate | null;
  /** In cents of `currency`. */
  monthlyPayment: number | null;
  currency: string;
}

/** A car with its contract records, which outlive a change of ownership such as paying off. */
export interface CarProfile {
  car: Car;
  term: Term | null;
  finance: Finance | null;
}

export type TermDraft = Omit<Term, 'carId'>;
export type FinanceDraft = Omit<Finance, 'carId'>;

/** The fields that the Car Editor writes. It omits an optional one that it does not show. */
export interface CarDraft
  extends
    Partial<CarPurchase>,
    Partial<Pick<Car, 'depositCents' | 'finalPaymentCents'>>,
    Pick<
      Car,
      | 'name'
      | 'make'
      | 'model'
      | 'year'
      | 'vin'
      | 'plate'
      | 'fuelType'
      | 'unit'
      | 'ownership'
      | 'odometer'
    > {
  term: TermDraft | null;
  finance: FinanceDraft | null;
}

export interface TermProfile extends CarProfile {
  term: Term;
}

export function isRented(ownership: Ownership): boolean {
  return ownership === 'leased' || ownership === 'subscription';
}

/** Next year's models are already on sale. */
export function getLatestModelYear(today: CalendarDate): number {
  return getYear(today) + 1;
}
