import { useMemo } from 'react';
import { useLanguageTag } from '@/context/LocaleProvider';
import { useToday } from '@/context/TodayProvider';
import { createDateFormatters, type DateFormatters } from '@/utils/dateFormat';
import { createNumberFormatters, type NumberFormatters } from '@/utils/numberFormat';

export type Formatters = NumberFormatters & DateFormatters;

/** Returns number, money and date formatters for the phone's locale. */
export function useFormatters(): Formatters {
  const languageTag = useLanguageTag();
  const today = useToday();
  return useMemo(
    () => ({ ...createNumberFormatters(languageTag), ...createDateFormatters(languageTag, today) }),
    [languageTag, today],
  );
}
