import { useTranslation } from 'react-i18next';
import type { Entry } from '@/domain/entries/entry';
import { useFormatters } from '../useFormatters';

type AmountFormatter = (entry: Pick<Entry, 'amountCents' | 'currency'>) => string;

/** Returns a formatter for an entry's amount: the money, "Free" or "Not known". */
export function useAmountFormatter(): AmountFormatter {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return ({ amountCents, currency }) => {
    if (amountCents === null) return t('entries.amountKind.unknown');
    return amountCents === 0 ? t('entries.amountKind.free') : formatMoney(amountCents, currency);
  };
}
