import type { Term } from '../cars/car';

export type TermRates = Pick<Term, 'excessRate' | 'refundRate' | 'toleranceDistance'>;

/** The charge or refund for a term's total distance. An amount is null without its rate. */
interface Settlement {
  /** Negative when the distance is under the cap. */
  excessDistance: number;
  chargeCents: number | null;
  refundCents: number | null;
}

function calculateAmountCents(distance: number, rate: number | null): number | null {
  return rate === null ? null : Math.round(Math.max(0, distance) * rate * 100);
}

export function calculateSettlement(
  term: TermRates & { capDistance: number },
  totalDistance: number,
): Settlement {
  const excessDistance = totalDistance - term.capDistance;
  return {
    excessDistance,
    chargeCents: calculateAmountCents(
      excessDistance - (term.toleranceDistance ?? 0),
      term.excessRate,
    ),
    refundCents: calculateAmountCents(-excessDistance, term.refundRate),
  };
}

export function isWithinTolerance(
  { toleranceDistance }: TermRates,
  excessDistance: number,
): boolean {
  return excessDistance <= (toleranceDistance ?? 0);
}
