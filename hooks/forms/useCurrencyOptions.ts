import { useMemo } from 'react';
import { useLanguageTag } from '@/context/LocaleProvider';
import { getLanguage } from '@/locales/i18n';
import { getCurrencyName, listCurrencyCodes } from '@/utils/currencies';
import type { SelectOption } from '@/utils/selectOption';
import { useSettings } from '../settings/useSettings';

const COMMON_CURRENCY_CODES = ['EUR', 'GBP', 'USD'];

/** Lists every currency, with the default and the most common ones first. */
export function useCurrencyOptions(): SelectOption<string>[] {
  const language = getLanguage(useLanguageTag());
  const { currency } = useSettings();
  return useMemo(() => {
    const codes = new Set([currency, ...COMMON_CURRENCY_CODES, ...listCurrencyCodes()]);
    return [...codes].map((code) => ({
      value: code,
      label: code,
      description: getCurrencyName(code, language),
    }));
  }, [currency, language]);
}
