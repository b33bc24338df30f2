import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { countFullMonthsBetween, getYear, type CalendarDate } from '@/domain/calendarDate';
import type { DuePoint, JobForecast } from '@/domain/schedules/jobForecast';
import type { ServiceJob } from '@/domain/schedules/serviceJob';
import type { DistanceUnit } from '@/domain/units';
import { formatJobDistance, joinJobLimits } from '@/utils/schedules/jobLimits';
import { formatJobNames } from '@/utils/schedules/jobNames';
import { capitalizeFirstLetter } from '@/utils/text';
import { useFormatters } from '../useFormatters';

const MONTHS_PER_YEAR = 12;
const MIN_MONTHS_SHOWN = 2;
const MIN_YEARS_SHOWN = 3;

type StatusTextKey = 'dueSoon' | 'dueNow' | 'overdue' | 'probablyDueSoon' | 'probablyOverdue';

/** For a job that is due or overdue. */
export function getStatusTextKey({ status, remainder, isEstimated }: JobForecast): StatusTextKey {
  if (status === 'overdue') return isEstimated ? 'probablyOverdue' : 'overdue';
  if (isEstimated) return 'probablyDueSoon';
  return remainder === 0 ? 'dueNow' : 'dueSoon';
}

interface JobText {
  describeDistance: (distance: number, unit: DistanceUnit, isEstimated: boolean) => string;
  /** `Every 15,000 km or 12 months`. */
  describeInterval: (job: ServiceJob, unit: DistanceUnit) => string;
  /** `on 15 Jan 2028 or at 66,480 km`. */
  describeDuePoint: (duePoint: DuePoint, unit: DistanceUnit) => string;
  /** For a job that is due or overdue: `oil change is probably due soon`. */
  describeStatus: (forecast: JobForecast) => string;
  /** `9,600 mi overdue. It was due at 123,400 mi.` */
  describeRemainder: (forecast: JobForecast, unit: DistanceUnit) => string;
  /** A word or two for a row: `Overdue`, `About March`, `12 Nov` or `2029`. */
  describeTiming: (forecast: JobForecast, unit: DistanceUnit) => string;
}

export function useJobText(): JobText {
  const { t } = useTranslation();
  const today = useToday();
  const formatters = useFormatters();
  const { formatCalendarDate, formatDistance } = formatters;

  function describeDistance(distance: number, unit: DistanceUnit, isEstimated: boolean): string {
    return formatJobDistance(distance, unit, isEstimated, t, formatters);
  }

  function describeMonths(monthCount: number): string {
    const yearCount = monthCount / MONTHS_PER_YEAR;
    return Number.isInteger(yearCount) && yearCount >= MIN_YEARS_SHOWN
      ? t('service.years', { count: yearCount })
      : t('service.months', { count: monthCount });
  }

  function describeInterval(job: ServiceJob, unit: DistanceUnit): string {
    const interval = joinJobLimits(
      job.intervalDistance === null ? null : formatDistance(job.intervalDistance, unit),
      job.intervalMonths === null ? null : describeMonths(job.intervalMonths),
      t,
    );
    return t('service.every', { interval });
  }

  function describeDuePoint(duePoint: DuePoint, unit: DistanceUnit): string {
    const { dueDate, dueOdometer, isDueOdometerEstimated } = duePoint;
    const date = dueDate && formatCalendarDate(dueDate);
    const distance =
      dueOdometer === null ? null : describeDistance(dueOdometer, unit, isDueOdometerEstimated);
    return joinJobLimits(
      date && t('service.onDate', { date }),
      distance && t('service.atDistance', { distance }),
      t,
    );
  }

  function describeTimeToDate(date: CalendarDate, dayCount: number): string {
    const monthCount =
      date < today ? countFullMonthsBetween(date, today) : countFullMonthsBetween(today, date);
    return monthCount < MIN_MONTHS_SHOWN
      ? t('service.days', { count: dayCount })
      : describeMonths(monthCount);
  }

  function describeRemainder(forecast: JobForecast, unit: DistanceUnit): string {
    const { limit, status, remainder, dueDate, isEstimated } = forecast;
    if (limit === 'unknown') return t('service.unknownLastTime');
    const amount =
      limit === 'date' && dueDate
        ? describeTimeToDate(dueDate, Math.abs(remainder))
        : describeDistance(Math.abs(remainder), unit, isEstimated);
    const otherLimit = limit === 'date' ? 'dueOdometer' : 'dueDate';
    const duePoint = status === 'upcoming' ? forecast : { ...forecast, [otherLimit]: null };
    const due = describeDuePoint(duePoint, unit);
    if (remainder === 0) return t('service.reached', { due });
    const textKey = remainder < 0 ? 'service.exceeded' : 'service.remaining';
    return capitalizeFirstLetter(t(textKey, { amount, due }));
  }

  function describeTiming(forecast: JobForecast, unit: DistanceUnit): string {
    const { status, dueDate, estimatedDate } = forecast;
    if (status !== 'upcoming') return t(`service.chips.${getStatusTextKey(forecast)}`);
    const date = estimatedDate ?? dueDate;
    if (date === null) return capitalizeFirstLetter(describeDuePoint(forecast, unit));
    // A month's name is ambiguous from eleven full months ahead.
    const isNear = countFullMonthsBetween(today, date) < MONTHS_PER_YEAR - 1;
    const year = String(getYear(date));
    if (estimatedDate)
      return t('service.aboutDate', { date: isNear ? formatCalendarDate(date, 'month') : year });
    return isNear || getYear(date) === getYear(today) ? formatCalendarDate(date, 'dayMonth') : year;
  }

  return {
    describeDistance,
    describeInterval,
    describeDuePoint,
    describeStatus: (forecast) =>
      t(`service.statuses.${getStatusTextKey(forecast)}`, {
        job: formatJobNames([forecast.job.jobKey], t),
      }),
    describeRemainder,
    describeTiming,
  };
}
