import { useTranslation } from 'react-i18next';
import type { OutcomeDetail } from '@/database/views/outcomeDetails';
import type { DistanceUnit } from '@/domain/units';
import { joinDetails } from '@/utils/text';
import { useFormatters } from '../useFormatters';

interface OutcomeText {
  /** One line with the outcome's price and records, or with the term that it extended. */
  summarizeOutcome: (outcome: OutcomeDetail) => string;
  /** Names the final reading, amounts and photos that the outcome has. */
  listRecordTexts: (outcome: OutcomeDetail) => string[];
}

export function useOutcomeText(unit: DistanceUnit): OutcomeText {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDistance, formatMoney, formatRoundedMoney } = useFormatters();

  function listReturnTexts(outcome: OutcomeDetail): string[] {
    const { kind, priceCents, currency, settlementEntry, photos } = outcome;
    const texts: string[] = [];
    if (settlementEntry) {
      const amount = formatMoney(settlementEntry.amountCents ?? 0, settlementEntry.currency);
      texts.push(t('termEnd.settlementOf', { amount }));
    }
    if (kind === 'returned' && priceCents)
      texts.push(t('termEnd.refundOf', { amount: formatMoney(priceCents, currency) }));
    if (photos.length > 0) texts.push(t('termEnd.photoCount', { count: photos.length }));
    return texts;
  }

  return {
    summarizeOutcome(outcome) {
      const { kind, priceCents, currency, finalReading } = outcome;
      const { endDate, capDistance } = outcome.previousState.term ?? {};
      return joinDetails(
        kind !== 'returned' && priceCents !== null && formatRoundedMoney(priceCents, currency),
        finalReading && formatDistance(finalReading.odometer, unit),
        ...listReturnTexts(outcome),
        endDate && t('termEnd.previousEnd', { date: formatCalendarDate(endDate, 'dayMonthYear') }),
        capDistance ? formatDistance(capDistance, unit) : null,
      );
    },
    listRecordTexts(outcome) {
      const { kind, priceCents, currency, finalReading } = outcome;
      const texts: string[] = [];
      if (finalReading)
        texts.push(
          t('termEnd.finalReadingOf', { distance: formatDistance(finalReading.odometer, unit) }),
        );
      if (kind === 'sold' && priceCents !== null)
        texts.push(t('termEnd.salePriceOf', { amount: formatRoundedMoney(priceCents, currency) }));
      return [...texts, ...listReturnTexts(outcome)];
    },
  };
}
