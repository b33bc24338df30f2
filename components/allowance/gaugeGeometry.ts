import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';

const START_DEGREES = 150;
const SWEEP_DEGREES = 240;

/** Shares, from 0 to 1, of the cap or of a used distance that exceeds it. */
interface GaugeRatios {
  earnedRatio: number;
  /** The gold part: used distance, up to the earned distance. */
  lowerRatio: number;
  /** The end of the green or orange part. */
  upperRatio: number;
  balanceColor: 'ahead' | 'behind';
}

export function getGaugeRatios({
  usedDistance,
  earnedDistance,
  term,
}: AllowanceStatus): GaugeRatios {
  const fullScaleDistance = Math.max(term.capDistance, usedDistance);
  const usedRatio = usedDistance / fullScaleDistance;
  const earnedRatio = earnedDistance / fullScaleDistance;
  return {
    earnedRatio,
    lowerRatio: Math.min(usedRatio, earnedRatio),
    upperRatio: Math.max(usedRatio, earnedRatio),
    balanceColor: usedDistance > earnedDistance ? 'behind' : 'ahead',
  };
}

/** Returns the SVG coordinates of `ratio` along an arc centred on the origin. */
function getArcPoint(ratio: number, radius: number): string {
  const radians = ((START_DEGREES + SWEEP_DEGREES * ratio) * Math.PI) / 180;
  return `${(radius * Math.cos(radians)).toFixed(2)} ${(radius * Math.sin(radians)).toFixed(2)}`;
}

export function buildArcPath(radius: number): string {
  return `M${getArcPoint(0, radius)}A${radius} ${radius} 0 1 1 ${getArcPoint(1, radius)}`;
}

export function getArcLength(radius: number): number {
  return (radius * SWEEP_DEGREES * Math.PI) / 180;
}

export function buildTickPath(ratios: number[], innerRadius: number, outerRadius: number): string {
  return ratios
    .map((ratio) => `M${getArcPoint(ratio, innerRadius)}L${getArcPoint(ratio, outerRadius)}`)
    .join('');
}

/** Lists the ratio of every `stepMonths`-th month of a term. */
export function listTickRatios(monthCount: number, stepMonths: number): number[] {
  const tickCount = Math.floor(monthCount / stepMonths) + 1;
  return Array.from({ length: tickCount }, (_, index) => (index * stepMonths) / monthCount);
}
