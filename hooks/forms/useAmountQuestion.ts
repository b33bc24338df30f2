import { useTranslation } from 'react-i18next';
import type { SaveQuestion } from '@/context/DialogProvider';
import { parseGroupedAmountCents } from '@/domain/numberInput';
import { hasMinorUnit } from '@/utils/numberFormat';
import { useFormatters } from '../useFormatters';

type CreateAmountQuestion = (text: string, currency: string) => SaveQuestion<'confirm'> | null;

/** The returned function confirms an amount such as `1,200`, which could be a mistyped `1.20`. */
export function useAmountQuestion(): CreateAmountQuestion {
  const { t } = useTranslation();
  const { formatRoundedMoney } = useFormatters();
  return (text, currency) => {
    const amountCents = parseGroupedAmountCents(text);
    if (amountCents === null || !hasMinorUnit(currency)) return null;
    const amount = formatRoundedMoney(amountCents, currency);
    return {
      icon: 'cash',
      title: t('validation.groupedAmount.title', { amount }),
      message: t('validation.groupedAmount.message', { text }),
      actions: [{ value: 'confirm', label: t('validation.groupedAmount.confirm', { amount }) }],
      cancelLabel: t('common.keepEditing'),
    };
  };
}
