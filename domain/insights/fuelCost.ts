import { compareDates, getMonthKey, type CalendarDate } from '../calendarDate';
import { interpolateOdometer, type OdometerPoint } from '../odometer/odometer';
import type { DateRange } from './dateWindow';
import type { FillHistory, HistoryFill } from './fillHistory';
import { isDateInRange } from './timeline';

export interface DistanceCost {
  costCents: number;
  distance: number;
}

/** One term of a car's running cost, over the distance for which that cost is known. */
export interface CostComponent extends DistanceCost {
  /** Keyed by `YYYY-MM`. */
  months: Record<string, DistanceCost>;
}

/** The distance between two consecutive fills of one fuel, which the later fill pays for. */
interface FillInterval {
  /** The date of the later fill. */
  date: CalendarDate;
  startOdometer: number;
  endOdometer: number;
  /** Null when a fill was missed, an amount is unknown or the currencies differ. */
  costCents: number | null;
  currency: string;
}

/** The fill intervals of one car that end in a date range. */
export interface FuelRecord {
  /** One list per fuel, oldest first. */
  intervalLists: FillInterval[][];
  /** The lowest and the highest odometer of the fills in the range, of any fuel. */
  firstOdometer: number;
  lastOdometer: number;
}

/**
 * Gives each fill without an odometer an interpolated one, unless it lies outside the span of
 * `points`, which are earliest first.
 */
function interpolateFills(fills: HistoryFill[], points: OdometerPoint[]): HistoryFill[] {
  const startDate = points[0]?.date;
  const endDate = points.at(-1)?.date;
  if (!startDate || !endDate) return [...fills];
  return fills.map((fill) =>
    fill.odometer === null && isDateInRange(fill.date, { startDate, endDate })
      ? { ...fill, odometer: interpolateOdometer(points, fill.date) }
      : fill,
  );
}

/** Fills at one odometer value count as one, so a top-up of the first fill is not counted either. */
function listFillIntervals(fills: HistoryFill[]): FillInterval[] {
  const intervals: FillInterval[] = [];
  let startOdometer: number | null = null;
  for (const { date, odometer, amountCents, currency, missedPreviousFill } of fills) {
    if (odometer === null) continue;
    const costCents = missedPreviousFill ? null : amountCents;
    const lastInterval = intervals.at(-1);
    if (startOdometer !== null && odometer > startOdometer) {
      intervals.push({ date, startOdometer, endOdometer: odometer, costCents, currency });
    } else if (lastInterval?.endOdometer === odometer && lastInterval.costCents !== null) {
      const isSummable = costCents !== null && currency === lastInterval.currency;
      lastInterval.costCents = isSummable ? lastInterval.costCents + costCents : null;
    }
    startOdometer = odometer;
  }
  return intervals;
}

/** `points` must include the neighbours of every fill that has no odometer, earliest first. */
export function createFuelRecord(
  histories: FillHistory[],
  points: OdometerPoint[],
  range: DateRange,
): FuelRecord {
  const record: FuelRecord = { intervalLists: [], firstOdometer: Infinity, lastOdometer: 0 };
  for (const history of histories) {
    const fills = interpolateFills(history.fills, points).sort(
      (first, second) =>
        compareDates(first.date, second.date) || (first.odometer ?? 0) - (second.odometer ?? 0),
    );
    record.intervalLists.push(
      listFillIntervals(fills).filter(({ date }) => isDateInRange(date, range)),
    );
    const isMeasured = ({ date, odometer }: HistoryFill): boolean =>
      odometer !== null && isDateInRange(date, range);
    const firstOdometer = fills.find(isMeasured)?.odometer ?? Infinity;
    record.firstOdometer = Math.min(record.firstOdometer, firstOdometer);
    record.lastOdometer = Math.max(record.lastOdometer, fills.findLast(isMeasured)?.odometer ?? 0);
  }
  return record;
}

function sumIntervals(intervals: FillInterval[], currency: string): CostComponent {
  const component: CostComponent = { costCents: 0, distance: 0, months: {} };
  let monthKey = '';
  let month: DistanceCost | undefined;
  for (const interval of intervals) {
    if (interval.costCents === null || interval.currency !== currency) continue;
    const distance = interval.endOdometer - interval.startOdometer;
    if (!month || !interval.date.startsWith(monthKey)) {
      monthKey = getMonthKey(interval.date);
      month = { costCents: 0, distance: 0 };
      component.months[monthKey] = month;
    }
    month.costCents += interval.costCents;
    month.distance += distance;
    component.costCents += interval.costCents;
    component.distance += distance;
  }
  return component;
}

/**
 * Returns one component per fuel with a known cost in `currency`. Each is measured from the car's
 * first to its last fill of any fuel, less its own intervals whose cost is not known.
 */
export function listFuelComponents(record: FuelRecord, currency: string): CostComponent[] {
  return record.intervalLists.flatMap((intervals) => {
    const component = sumIntervals(intervals, currency);
    const firstInterval = intervals[0];
    const lastInterval = intervals.at(-1);
    if (!firstInterval || !lastInterval || component.distance === 0) return [];
    const leadingDistance = Math.max(firstInterval.startOdometer - record.firstOdometer, 0);
    const trailingDistance = record.lastOdometer - lastInterval.endOdometer;
    return [{ ...component, distance: leadingDistance + component.distance + trailingDistance }];
  });
}
