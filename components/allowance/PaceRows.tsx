import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import type { AllowancePlan } from '@/database/views/allowancePlan';
import { RATE_DECIMAL_COUNT } from '@/domain/contracts/termRatesForm';
import {
  calculateAllowedDistance,
  calculateCapDate,
  calculateRecentWeeklyPace,
  calculateWeeklyPace,
  DAYS_PER_WEEK,
  getReadingDate,
} from '@/domain/contracts/pace';
import { calculateContractYear, type ContractYear } from '@/domain/contracts/contractYear';
import { isReadingStale } from '@/domain/odometer/staleReading';
import { useFormatters } from '@/hooks/useFormatters';
import { ListRow } from '../common/rows/ListRow';
import { RowFigure } from '../common/rows/RowFigure';
import { RowGroup } from '../common/rows/RowGroup';

interface PaceRowsProps {
  plan: AllowancePlan;
}

export function PaceRows({ plan: { status, points } }: PaceRowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatCalendarDate, formatDistance, formatNumber, formatPrice } = useFormatters();
  const { car, term, remainingDistance, rolloverDistance } = status;
  const isRunning = status.phase !== 'ended';
  const isStale = status.phase === 'active' && isReadingStale(car, today);
  const contractYear = status.phase === 'active' ? calculateContractYear(status, points) : null;
  const weeklyPace = calculateWeeklyPace(status);
  const recentPace = calculateRecentWeeklyPace(status, points);
  const readingDate = getReadingDate(status);
  const recentPaceTitle =
    readingDate === today
      ? t('plan.recentPace')
      : t('plan.paceUntil', { date: formatCalendarDate(readingDate) });
  const capDate = calculateCapDate(status);
  const paceText =
    weeklyPace === null
      ? undefined
      : t('plan.currentPace', { distance: formatDistance(weeklyPace, car.unit) });
  const rateText =
    term.excessRate === null
      ? t('plan.addRate')
      : t(`plan.rate.${car.unit}`, {
          price: formatPrice(term.excessRate, term.currency, RATE_DECIMAL_COUNT, 2),
        });

  function renderWeeklyFigure(distance: number): ReactNode {
    return (
      <RowFigure value={formatNumber(distance)} unit={t('plan.perWeek', { unit: car.unit })} />
    );
  }

  function describeYear(year: ContractYear): string {
    const formatFigure = (distance: number): string =>
      year.isEstimated ? `${t('plan.about')} ${formatNumber(distance)}` : formatNumber(distance);
    const usage = t('plan.year.usage', {
      year: year.yearNumber,
      used: formatFigure(year.usedDistance),
      allowed: formatDistance(year.allowedDistance, car.unit),
    });
    if (year.carriedDistance === 0) return usage;
    return t(year.carriedDistance > 0 ? 'plan.year.carried' : 'plan.year.usedEarly', {
      usage,
      distance: formatFigure(Math.abs(year.carriedDistance)),
    });
  }

  return (
    <RowGroup>
      {isStale ? (
        <ListRow
          icon="time"
          tint="gold"
          title={t('odometer.update')}
          subtitle={t('plan.staleReading', { date: formatCalendarDate(car.odometerUpdatedAt) })}
          onPress={() => navigation.navigate('OdometerUpdate', { carId: car.id })}
        />
      ) : null}
      {contractYear ? (
        <ListRow
          icon="calendar-number"
          tint="violet"
          title={t('plan.year.title')}
          subtitle={describeYear(contractYear)}
        />
      ) : null}
      {isRunning && rolloverDistance < 0 && remainingDistance > 0 ? (
        <ListRow
          icon="trending-down"
          tint="orange"
          title={t('allowance.behind', { distance: formatDistance(-rolloverDistance, car.unit) })}
          subtitle={t('allowance.behindMeaning')}
        />
      ) : null}
      {isRunning && !isStale && remainingDistance > 0 ? (
        <ListRow
          icon="checkmark-circle"
          tint="green"
          title={t('plan.stayInside')}
          subtitle={paceText}
          trailing={renderWeeklyFigure(calculateAllowedDistance(status, DAYS_PER_WEEK))}
        />
      ) : null}
      {isRunning && remainingDistance <= 0 ? (
        <ListRow icon="speedometer" tint="orange" title={t('plan.capUsedUp')} subtitle={paceText} />
      ) : null}
      {isRunning && recentPace !== null ? (
        <ListRow
          icon="pulse"
          tint="blue"
          title={recentPaceTitle}
          subtitle={t(recentPace > (weeklyPace ?? 0) ? 'plan.recentFaster' : 'plan.recentSlower')}
          trailing={renderWeeklyFigure(recentPace)}
        />
      ) : null}
      {isRunning && capDate ? (
        <ListRow
          icon="calendar"
          tint="orange"
          title={t(capDate < today ? 'plan.pastCapDate' : 'plan.capDate')}
          value={formatCalendarDate(capDate, 'dayMonthYear')}
        />
      ) : null}
      <ListRow
        icon="pricetag"
        title={t('plan.excessRate')}
        value={rateText}
        onPress={() => navigation.navigate('TermRates', { carId: car.id })}
      />
    </RowGroup>
  );
}
