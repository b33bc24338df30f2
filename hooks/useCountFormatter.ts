import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

type CountFormatter = (noun: 'cars' | 'entries' | 'documents', count: number) => string;

/** Returns a formatter that gives, for example, "1,250 entries". */
export function useCountFormatter(): CountFormatter {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (noun, count) => t(`counts.${noun}`, { count, number: formatNumber(count) });
}
