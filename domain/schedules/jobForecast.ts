import {
  addCalendarDays,
  addCalendarMonths,
  compareDates,
  countDaysBetween,
  type CalendarDate,
} from '../calendarDate';
import { MAX_DATE } from '../limits';
import type { OdometerPoint } from '../odometer/odometer';
import { calculateUsualPace, estimateOdometer } from '../odometer/odometerEstimate';
import type { JobKey, ServiceJob } from './serviceJob';

const WARNING_DAYS = 14;
const WARNING_DISTANCE = 500;
/** A car that is hardly driven would otherwise get a date centuries away. */
const MAX_ESTIMATE_DAYS = 30 * 365;

/** Most urgent first. */
const JOB_STATUSES = ['overdue', 'due', 'upcoming'] as const;
type JobStatus = (typeof JOB_STATUSES)[number];

export interface JobCompletion {
  date: CalendarDate;
  odometer: number | null;
}

/** A job's position against its due date or its due odometer. */
interface LimitState {
  /** `unknown` when the job has no last completion to count from. */
  limit: 'date' | 'distance' | 'unknown';
  status: JobStatus;
  /** Days or distance, by `limit`; negative when overdue. */
  remainder: number;
  /** The used share of the interval; above 1 when overdue. */
  progress: number;
  /** True when `status` and `remainder` rest on an estimated odometer. */
  isEstimated: boolean;
}

/** A job is due at whichever of its limits comes first. */
export interface DuePoint {
  dueDate: CalendarDate | null;
  dueOdometer: number | null;
  /** True when no odometer value is known for the day of the last completion. */
  isDueOdometerEstimated: boolean;
}

/** Has the state of the limit that comes first. */
export interface JobForecast extends LimitState, DuePoint {
  job: ServiceJob;
  /** When the usual pace reaches `dueOdometer`; null unless that precedes `dueDate`. */
  estimatedDate: CalendarDate | null;
}

export interface ServiceSchedule {
  carId: string;
  /** Today's odometer at the usual pace; null without a pace. */
  estimatedOdometer: number | null;
  /** Most urgent first. */
  forecasts: JobForecast[];
}

interface JobHistory {
  job: ServiceJob;
  lastCompletion: JobCompletion | null;
}

interface OdometerHistory {
  points: OdometerPoint[];
  latestPoint: OdometerPoint;
  dailyPace: number | null;
}

const UNKNOWN_FORECAST: Omit<JobForecast, 'job'> = {
  limit: 'unknown',
  status: 'due',
  remainder: 0,
  progress: 1,
  isEstimated: false,
  dueDate: null,
  dueOdometer: null,
  isDueOdometerEstimated: false,
  estimatedDate: null,
};

/** Returns the later of the job's baseline and `loggedService`. A future baseline is ignored. */
export function getLastCompletion(
  { baselineDate, baselineOdometer }: ServiceJob,
  loggedService: JobCompletion | null,
  today: CalendarDate,
): JobCompletion | null {
  if (baselineDate === null || baselineDate > today) return loggedService;
  if (loggedService && loggedService.date > baselineDate) return loggedService;
  const loggedOdometer = loggedService?.date === baselineDate ? loggedService.odometer : null;
  return { date: baselineDate, odometer: loggedOdometer ?? baselineOdometer };
}

function getStatus(remainder: number, warningThreshold: number): JobStatus {
  if (remainder < 0) return 'overdue';
  return remainder <= warningThreshold ? 'due' : 'upcoming';
}

function createLimitState(
  limit: 'date' | 'distance',
  remainder: number,
  intervalLength: number,
  isEstimated: boolean,
): LimitState {
  const status = getStatus(remainder, limit === 'date' ? WARNING_DAYS : WARNING_DISTANCE);
  const progress = 1 - remainder / Math.max(1, intervalLength);
  return { limit, status, remainder, progress, isEstimated };
}

function compareStatuses(first: LimitState, second: LimitState): number {
  return JOB_STATUSES.indexOf(first.status) - JOB_STATUSES.indexOf(second.status);
}

/** Of two limits that are both due or both overdue, a certain one precedes an estimated one. */
function compareLimitStates(first: LimitState, second: LimitState): number {
  const certaintyOrder =
    first.status === 'upcoming' ? 0 : Number(first.isEstimated) - Number(second.isEstimated);
  return compareStatuses(first, second) || certaintyOrder || second.progress - first.progress;
}

export function calculateDuePoint(
  { intervalMonths, intervalDistance }: Pick<ServiceJob, 'intervalMonths' | 'intervalDistance'>,
  start: OdometerPoint & { isEstimated: boolean },
): DuePoint {
  return {
    dueDate: intervalMonths === null ? null : addCalendarMonths(start.date, intervalMonths),
    dueOdometer: intervalDistance === null ? null : start.odometer + intervalDistance,
    isDueOdometerEstimated: start.isEstimated,
  };
}

function estimateDueDate(
  { dueDate, dueOdometer }: DuePoint,
  { latestPoint, dailyPace }: OdometerHistory,
): CalendarDate | null {
  if (dailyPace === null || dueOdometer === null || dueOdometer <= latestPoint.odometer)
    return null;
  const dayCount = Math.ceil((dueOdometer - latestPoint.odometer) / dailyPace);
  if (dayCount > MAX_ESTIMATE_DAYS) return null;
  const date = addCalendarDays(latestPoint.date, dayCount);
  return dueDate === null || date < dueDate ? date : null;
}

function forecastJob(
  { job, lastCompletion }: JobHistory,
  odometerHistory: OdometerHistory,
  today: CalendarDate,
): JobForecast {
  if (!lastCompletion) return { ...UNKNOWN_FORECAST, job };
  const { points, latestPoint, dailyPace } = odometerHistory;
  const { date, odometer } = lastCompletion;
  const isEstimated = odometer === null && !points.some((point) => point.date === date);
  const startOdometer = odometer ?? estimateOdometer(points, dailyPace, date);
  const duePoint = calculateDuePoint(job, { date, odometer: startOdometer, isEstimated });
  const { dueDate, dueOdometer } = duePoint;

  const states: LimitState[] = [];
  if (dueDate !== null) {
    const intervalDays = countDaysBetween(date, dueDate);
    states.push(createLimitState('date', countDaysBetween(today, dueDate), intervalDays, false));
  }
  if (dueOdometer !== null) {
    const intervalDistance = dueOdometer - startOdometer;
    const remainderAtReading = dueOdometer - latestPoint.odometer;
    const remainderToday = dueOdometer - estimateOdometer(points, dailyPace, today);
    states.push(
      createLimitState('distance', remainderAtReading, intervalDistance, isEstimated),
      createLimitState('distance', remainderToday, intervalDistance, true),
    );
  }
  const estimatedDate = estimateDueDate(duePoint, odometerHistory);
  // When the pace reaches the due odometer first, the due date matters only once it is near.
  const [state = UNKNOWN_FORECAST] = states
    .filter(({ limit, status }) => !estimatedDate || limit === 'distance' || status !== 'upcoming')
    .sort(compareLimitStates);
  return { ...state, ...duePoint, job, estimatedDate };
}

/** Orders by status; then upcoming jobs by date, and the others by how far they are through. */
export function compareForecasts(first: JobForecast, second: JobForecast): number {
  const getSortDate = ({ estimatedDate, dueDate }: JobForecast): CalendarDate =>
    estimatedDate ?? dueDate ?? MAX_DATE;
  const dateOrder =
    first.status === 'upcoming' ? compareDates(getSortDate(first), getSortDate(second)) : 0;
  return compareStatuses(first, second) || dateOrder || second.progress - first.progress;
}

interface ScheduleInput {
  carId: string;
  jobHistories: JobHistory[];
  /** Earliest first: the points around the start of the pace window and each last completion. */
  earlierPoints: OdometerPoint[];
  latestPoint: OdometerPoint;
}

/** A last completion that the driver gave can be later than every reading. */
function findLatestKnownPoint({ jobHistories, latestPoint }: ScheduleInput): OdometerPoint {
  let knownPoint = latestPoint;
  for (const { lastCompletion } of jobHistories) {
    if (!lastCompletion?.odometer) continue;
    const { date, odometer } = lastCompletion;
    if (date > knownPoint.date && odometer > knownPoint.odometer) knownPoint = { date, odometer };
  }
  return knownPoint;
}

export function calculateServiceSchedule(
  input: ScheduleInput,
  today: CalendarDate,
): ServiceSchedule {
  const { carId, jobHistories } = input;
  const readings = [...input.earlierPoints, input.latestPoint];
  const dailyPace = calculateUsualPace(readings);
  const latestPoint = findLatestKnownPoint(input);
  const points = [...readings, latestPoint];
  return {
    carId,
    estimatedOdometer: dailyPace === null ? null : estimateOdometer(points, dailyPace, today),
    forecasts: jobHistories
      .map((jobHistory) => forecastJob(jobHistory, { points, latestPoint, dailyPace }, today))
      .sort(compareForecasts),
  };
}

export function isJobDue({ status }: JobForecast): boolean {
  return status !== 'upcoming';
}

/** Returns the forecasts of one car, most urgent first. */
export function listCarForecasts(schedules: ServiceSchedule[], carId: string): JobForecast[] {
  return schedules.find((schedule) => schedule.carId === carId)?.forecasts ?? [];
}

export function listDueJobKeys(schedules: ServiceSchedule[], carId: string): JobKey[] {
  return listCarForecasts(schedules, carId)
    .filter(isJobDue)
    .map(({ job }) => job.jobKey);
}
