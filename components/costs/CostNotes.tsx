import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendarDate';
import { hasPrepaidPremium, type CarCost } from '@/domain/costs/carCost';
import type { CostPartKind } from '@/domain/costs/costPart';
import { useFormatters } from '@/hooks/useFormatters';
import { NoticeBanner } from '../common/NoticeBanner';

interface CostNotesProps {
  cost: CarCost;
}

/** States what the figures assume or leave out. */
export function CostNotes({ cost }: CostNotesProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, formatRoundedMoney } = useFormatters();
  const { schedule, lateEntriesDate, lateFuelDate, unloggedPaymentCount, excludedPaymentCount } =
    cost;
  const formatMonth = (date: CalendarDate): string => formatCalendarDate(date, 'monthYear');
  const hasPart = (kind: CostPartKind): boolean =>
    cost.currencyCosts.some(({ parts }) => parts.some((part) => part.kind === kind));

  const notes: string[] = [];
  if (lateEntriesDate)
    notes.push(t('costs.notes.entriesSince', { month: formatMonth(lateEntriesDate) }));
  if (lateFuelDate) notes.push(t('costs.notes.fuelSince', { month: formatMonth(lateFuelDate) }));
  if (cost.finalFillDate)
    notes.push(t('costs.notes.fuelUntil', { month: formatMonth(cost.finalFillDate) }));
  if (schedule?.monthlyCents === null && !hasPart('payment') && !hasPart('lostValue'))
    notes.push(t('costs.notes.unknownPayment'));
  if (unloggedPaymentCount > 0)
    notes.push(t('costs.notes.unlogged', { count: unloggedPaymentCount }));
  if (schedule?.isStartAssumed && schedule.monthlyCents)
    notes.push(t('costs.notes.assumedStart', { month: formatMonth(schedule.startDate) }));
  if (schedule?.upcomingLumpSum) {
    const amount = formatRoundedMoney(schedule.upcomingLumpSum.amountCents, schedule.currency);
    notes.push(t('costs.notes.finalPayment', { amount }));
  }
  if (hasPrepaidPremium(cost)) notes.push(t('costs.notes.prepaidPremium'));
  if (cost.estimatedPayOff) notes.push(t('costs.notes.payOff'));
  if (cost.isBuyOutExcluded) notes.push(t('costs.notes.buyOut'));
  if (excludedPaymentCount > 0)
    notes.push(t('costs.notes.excluded', { count: excludedPaymentCount }));
  return notes.length > 0 ? <NoticeBanner message={notes.join(' ')} /> : null;
}
