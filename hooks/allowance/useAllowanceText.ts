import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { countDaysBetween, countFullMonthsBetween, type CalendarDate } from '@/domain/calendarDate';
import { getEffectiveEndDate } from '@/domain/contracts/termCalendar';
import { useFormatters } from '../useFormatters';

const MIN_COUNTDOWN_MONTHS = 2;

interface Balance {
  label: string;
  trend: 'ahead' | 'behind' | 'none';
}

interface AllowanceText {
  /** The text under the main figure: "km left of 30,000". */
  describeCap: (status: AllowanceStatus) => string;
  /** "22,000 km left" or "1,000 km over". */
  describeRemaining: (status: AllowanceStatus) => string;
  describeBalance: (status: AllowanceStatus) => Balance;
  describeCountdown: (status: AllowanceStatus) => string;
  describeReadingDate: (date: CalendarDate) => string;
  /** The gauge's summary for screen readers. */
  describeGauge: (status: AllowanceStatus) => string;
}

export function useAllowanceText(): AllowanceText {
  const { t } = useTranslation();
  const today = useToday();
  const { formatCalendarDate, formatDistance, formatNumber } = useFormatters();

  function describeCap({ car, term, remainingDistance }: AllowanceStatus): string {
    return t(remainingDistance < 0 ? 'allowance.overCap' : 'allowance.leftOfCap', {
      unit: car.unit,
      cap: formatNumber(term.capDistance),
    });
  }

  function describeRemaining({ car, remainingDistance }: AllowanceStatus): string {
    const distance = formatDistance(Math.abs(remainingDistance), car.unit);
    return t(remainingDistance < 0 ? 'allowance.over' : 'allowance.left', { distance });
  }

  function describeBalance(status: AllowanceStatus): Balance {
    const { car, term, phase, rolloverDistance, remainingDistance } = status;
    if (phase === 'notStarted')
      return {
        trend: 'none',
        label: t('allowance.starts', { date: formatCalendarDate(term.startDate) }),
      };
    if (remainingDistance < 0) return { trend: 'behind', label: describeRemaining(status) };
    if (rolloverDistance === 0) return { trend: 'none', label: t('allowance.onPace') };
    const trend = rolloverDistance > 0 ? 'ahead' : 'behind';
    return {
      trend,
      label: t(`allowance.${trend}`, {
        distance: formatDistance(Math.abs(rolloverDistance), car.unit),
      }),
    };
  }

  function describeCountdown({ term, phase, renewsMonthly }: AllowanceStatus): string {
    const date = formatCalendarDate(term.endDate);
    if (phase === 'notStarted') return t('allowance.notStarted');
    if (phase === 'ended') return t('allowance.ended', { date });
    if (renewsMonthly) return t('allowance.renews', { date });
    const monthCount = countFullMonthsBetween(today, getEffectiveEndDate(term));
    if (monthCount >= MIN_COUNTDOWN_MONTHS) return t('allowance.monthsToGo', { count: monthCount });
    return t('allowance.daysToGo', { count: countDaysBetween(today, term.endDate) });
  }

  return {
    describeCap,
    describeRemaining,
    describeBalance,
    describeCountdown,
    describeReadingDate: (date) =>
      date === today
        ? t('allowance.updatedToday')
        : t('allowance.asOf', { date: formatCalendarDate(date) }),
    describeGauge: (status) =>
      `${status.car.name}: ${formatNumber(Math.abs(status.remainingDistance))} ${describeCap(status)}, ${describeBalance(status).label}`,
  };
}
