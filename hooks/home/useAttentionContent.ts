import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_KIND_ICONS, getJobIcon, type TintedIcon } from '@/constants/icons';
import { useToday } from '@/context/TodayProvider';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { getExpectedDistance, isEarlyEstimate } from '@/domain/contracts/overrun';
import { calculateAllowedDistance } from '@/domain/contracts/pace';
import { calculateSettlement } from '@/domain/contracts/settlement';
import type { AttentionItem } from '@/domain/home/attentionItem';
import { countDaysBetween, type CalendarDate } from '@/domain/calendarDate';
import type { Money } from '@/domain/costs/costPart';
import { isReadingStale } from '@/domain/odometer/staleReading';
import { formatDocumentSubject } from '@/utils/documents/documentText';
import { useFormatters, type Formatters } from '../useFormatters';
import { useJobText } from '../schedules/useJobText';

interface FixAction {
  actionLabel: string;
  openFixScreen: () => void;
}

interface AttentionContent extends TintedIcon, FixAction {
  title: string;
  message: string;
  secondAction?: FixAction;
}

function describeExcess(
  status: AllowanceStatus,
  t: TFunction,
  { formatDistance }: Formatters,
): string {
  const { car, renewsMonthly, remainingDistance, projectedDistance } = status;
  if (renewsMonthly || projectedDistance === null)
    return t('allowance.over', { distance: formatDistance(-remainingDistance, car.unit) });
  const distance = formatDistance(projectedDistance, car.unit);
  return t(isEarlyEstimate(status) ? 'attention.earlyProjection' : 'attention.projection', {
    distance,
  });
}

function describeCost(status: AllowanceStatus, t: TFunction, formatters: Formatters): string {
  const excess = describeExcess(status, t, formatters);
  const { chargeCents } = calculateSettlement(status.term, getExpectedDistance(status));
  if (chargeCents === null) return `${excess}.`;
  if (chargeCents === 0) return t('attention.withinTolerance', { excess });
  return t('attention.withCost', {
    excess,
    cost: formatters.formatEstimate(chargeCents, status.term.currency),
  });
}

/**
 * Describes the overrun and its cost. It adds the date of a stale reading, or else the daily
 * distance that avoids the overrun when that is above 0.
 */
function describeOverrun(
  status: AllowanceStatus,
  today: CalendarDate,
  t: TFunction,
  formatters: Formatters,
): string {
  const cost = describeCost(status, t, formatters);
  if (isReadingStale(status.car, today)) {
    const date = formatters.formatCalendarDate(status.car.odometerUpdatedAt);
    return `${cost} ${t('attention.fromReading', { date })}`;
  }
  const dailyDistance = calculateAllowedDistance(status, 1);
  if (dailyDistance === 0) return cost;
  const distance = formatters.formatDistance(dailyDistance, status.car.unit);
  return `${cost} ${t('attention.dailyAdvice', { distance })}`;
}

export function useAttentionContent(item: AttentionItem): AttentionContent {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const formatters = useFormatters();
  const { describeRemainder, describeStatus } = useJobText();
  const date = formatters.formatCalendarDate(item.date);
  const countdown = t('attention.countdown', { count: countDaysBetween(today, item.date), date });

  if ('document' in item) {
    const { id: documentId, kind } = item.document;
    const document = formatDocumentSubject(item.document, item.car?.name ?? null, t);
    const isExpired = item.rule === 'documentExpired';
    return {
      icon: isExpired ? 'alert-circle' : DOCUMENT_KIND_ICONS[kind].icon,
      tint: isExpired ? 'red' : 'orange',
      title: t(`attention.${item.rule}`, { document }),
      message: isExpired ? t('attention.expiredOn', { date }) : countdown,
      actionLabel: t('attention.openDocument'),
      openFixScreen: () => navigation.navigate('DocumentViewer', { documentId }),
    };
  }

  const { id: carId, name: car, unit, odometer } = item.car;
  const odometerAction = {
    actionLabel: t('odometer.update'),
    openFixScreen: () => navigation.navigate('OdometerUpdate', { carId }),
  };

  function appendFinalPayment(message: string, payment?: Money): string {
    if (!payment) return message;
    const amount = formatters.formatRoundedMoney(payment.amountCents, payment.currency);
    return `${message} ${t('attention.finalPayment', { amount })}`;
  }

  switch (item.rule) {
    case 'overrun': {
      const planAction = {
        actionLabel: t('attention.seePlan'),
        openFixScreen: () => navigation.navigate('AllowancePlan', { carId }),
      };
      return {
        icon: 'speedometer',
        tint: 'orange',
        title: t(item.status.remainingDistance < 0 ? 'attention.overCap' : 'attention.overrun', {
          car,
        }),
        message: describeOverrun(item.status, today, t, formatters),
        ...(isReadingStale(item.car, today)
          ? { ...odometerAction, secondAction: planAction }
          : planAction),
      };
    }
    case 'termEnding':
      return {
        icon: 'calendar',
        tint: 'blue',
        title: t('attention.termEnding', { car }),
        message: appendFinalPayment(countdown, item.finalPayment),
        actionLabel: t('attention.seeCar'),
        openFixScreen: () => navigation.navigate('CarDetail', { carId }),
      };
    case 'termEnded':
      return {
        icon: 'flag',
        tint: 'blue',
        title: t('attention.termEnded', { car }),
        message: appendFinalPayment(t('attention.termEndedMessage', { date }), item.finalPayment),
        actionLabel: t('attention.answer'),
        openFixScreen: () => navigation.navigate('OutcomeEditor', { carId }),
      };
    case 'staleOdometer':
    case 'serviceReading':
      return {
        icon: 'time',
        tint: 'gold',
        title: t('attention.staleOdometer', { car }),
        message: t(
          item.rule === 'staleOdometer' ? 'attention.lastReading' : 'attention.serviceReading',
          {
            date,
            distance: formatters.formatDistance(odometer, unit),
          },
        ),
        ...odometerAction,
      };
    case 'financeEnded':
      return {
        icon: 'ribbon',
        tint: 'green',
        title: t('attention.financeEnded', { car }),
        message: appendFinalPayment(
          t('attention.financeEndedMessage', { date }),
          item.finalPayment,
        ),
        actionLabel: t('attention.seeCar'),
        openFixScreen: () => navigation.navigate('CarDetail', { carId }),
      };
    case 'serviceDue': {
      const { forecast } = item;
      const { jobKey } = forecast.job;
      return {
        ...getJobIcon(jobKey),
        title: t('attention.serviceDue', { car, status: describeStatus(forecast) }),
        message: describeRemainder(forecast, unit),
        actionLabel: t('service.log'),
        openFixScreen: () => navigation.navigate('EntryEditor', { carId, type: 'service', jobKey }),
        secondAction: forecast.isEstimated ? odometerAction : undefined,
      };
    }
  }
}
