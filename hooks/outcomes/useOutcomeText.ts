import { useTranslation } from 'react-i18next';
import type { OutcomeDetail } from '@/database/views/outcomeDetails';
import type { DistanceUnit } from '@/domain/units';
import { joinDetails } from '@/utils/text';
import { useFormatters } from '../useFormatters';

interface OutcomeText {
  /** One line with the outcome's price and records, or with the term that it extended. */
  summarizeOutcome: (outcome: OutcomeDetail) => string;
  /** Names the final reading, settlement and photos that the outcome has. */
  listRecordTexts: (outcome: OutcomeDetail) => string[];
}

export function useOutcomeText(unit: DistanceUnit): OutcomeText {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDistance, formatMoney, formatRoundedMoney } = useFormatters();

  function listReturnTexts({ settlementEntry, photos }: OutcomeDetail): string[] {
    const texts: string[] = [];
    if (settlementEntry) {
      const amount = formatMoney(settlementEntry.amountCents ?? 0, settlementEntry.currency);
      texts.push(t('termEnd.settlementOf', { amount }));
    }
    if (photos.length > 0) texts.push(t('termEnd.photoCount', { count: photos.length }));
    return texts;
  }

  return {
    summarizeOutcome(outcome) {
      const { priceCents, currency, finalReading } = outcome;
      const { endDate, capDistance } = outcome.previousState.term ?? {};
      return joinDetails(
        priceCents !== null && formatRoundedMoney(priceCents, currency),
        finalReading && formatDistance(finalReading.odometer, unit),
        ...listReturnTexts(outcome),
        endDate && t('termEnd.previousEnd', { date: formatCalendarDate(endDate, 'dayMonthYear') }),
        capDistance ? formatDistance(capDistance, unit) : null,
      );
    },
    listRecordTexts(outcome) {
      if (!outcome.finalReading) return listReturnTexts(outcome);
      const distance = formatDistance(outcome.finalReading.odometer, unit);
      return [t('termEnd.finalReadingOf', { distance }), ...listReturnTexts(outcome)];
    },
  };
}
