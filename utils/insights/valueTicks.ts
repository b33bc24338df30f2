/** The bottom, middle and top of a value axis. */
export type ValueTicks = [number, number, number];

// victory-native rounds a Y domain outwards. It leaves a domain of two of these steps unchanged,
// which keeps the canvas aligned with the axis labels.
const AMOUNT_STEP_FACTORS = [10, 15, 20, 25, 30, 40, 50, 60, 80];
const ECONOMY_STEP_FACTORS = [5, 10, 20, 30, 40];

/** Keeps the lowest and the highest economy off the edges of the axis. */
const ECONOMY_MARGIN_RATIO = 0.01;

/** Returns the smallest accepted step of the form `factor * 10 ** n / divisor`. */
function findStep(
  factors: number[],
  divisor: number,
  isAccepted: (step: number) => boolean,
): number {
  const step = factors.map((factor) => factor / divisor).find(isAccepted);
  return (
    step ??
    findStep(
      factors.map((factor) => factor * 10),
      divisor,
      isAccepted,
    )
  );
}

/** Starts at zero. `amounts` are in currency units. */
export function calculateAmountTicks(amounts: number[]): ValueTicks {
  const maxAmount = Math.max(...amounts);
  const step = findStep(AMOUNT_STEP_FACTORS, 100, (candidate) => 2 * candidate >= maxAmount);
  return [0, step, 2 * step];
}

/** Starts below the lowest value, because economy varies by only a few percent. */
export function calculateEconomyTicks(economies: number[]): ValueTicks {
  const minEconomy = Math.min(...economies) * (1 - ECONOMY_MARGIN_RATIO);
  const maxEconomy = Math.max(...economies) * (1 + ECONOMY_MARGIN_RATIO);
  const getBottom = (step: number): number => Math.floor(minEconomy / step) * step;
  const step = findStep(
    ECONOMY_STEP_FACTORS,
    10,
    (candidate) => getBottom(candidate) + 2 * candidate >= maxEconomy,
  );
  const bottom = getBottom(step);
  return [bottom, bottom + step, bottom + 2 * step];
}
