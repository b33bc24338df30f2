export const FUEL_GRADES = ['petrol95', 'diesel', 'petrol98', 'dieselPremium', 'lpg'] as const;
export type FuelGrade = (typeof FUEL_GRADES)[number];

export interface FuelStation {
  id: string;
  brand: string;
  town: string;
  address: string;
  /** Null, together with `lon`, when the reported position is outside Spain. */
  lat: number | null;
  lon: number | null;
  /** The Ministry's `Horario` text. */
  openingHours: string;
  /** Euros per litre. A grade that is not sold is absent. */
  prices: Partial<Record<FuelGrade, number>>;
}

export interface FuelStationCache {
  provinceId: string;
  /** Epoch milliseconds. */
  fetchedAt: number;
  stations: FuelStation[];
}

export interface Position {
  lat: number;
  lon: number;
  /** True when the position may be kilometres off. */
  isApproximate: boolean;
}
