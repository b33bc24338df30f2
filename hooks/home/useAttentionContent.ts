import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_KIND_ICONS, getJobIcon, type TintedIcon } from '@/constants/icons';
import { useToday } from '@/context/TodayProvider';
import type { AttentionItem } from '@/domain/home/attentionItem';
import { countDaysBetween } from '@/domain/calendarDate';
import type { Money } from '@/domain/costs/costPart';
import { isReadingStale } from '@/domain/odometer/staleReading';
import { formatDocumentSubject } from '@/utils/documentText';
import { useFormatters } from '../useFormatters';
import { useJobText } from '../schedules/useJobText';
import { describeOverrun } from './describeOverrun';

interface FixAction {
  actionLabel: string;
  openFixScreen: () => void;
}

interface AttentionContent extends TintedIcon, FixAction {
  title: string;
  message: string;
  secondAction?: FixAction;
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
