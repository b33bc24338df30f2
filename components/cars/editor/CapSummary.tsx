import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '@/components/common/NoticeBanner';
import { calculateTotalCap } from '@/domain/contracts/distanceCap';
import { parseWholeNumber } from '@/domain/numberInput';
import { countTermMonths } from '@/domain/contracts/termCalendar';
import type { CarForm } from '@/hooks/cars/useCarForm';
import { useFormatters } from '@/hooks/useFormatters';

interface CapSummaryProps {
  form: CarForm;
  renewsMonthly: boolean;
}

/** Shows the total cap once the dates and the cap are valid. */
export function CapSummary({ form, renewsMonthly }: CapSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatters();
  const [startDate, endDate, cap, period, unit] = useWatch({
    control: form.control,
    name: ['termStart', 'termEnd', 'cap', 'capPeriod', 'unit'],
  });
  const distance = parseWholeNumber(cap);
  if (!distance) return null;
  if (renewsMonthly)
    return (
      <NoticeBanner
        tone="success"
        message={t('carEditor.renewalSummary', { monthly: formatDistance(distance, unit) })}
      />
    );
  if (!startDate || endDate <= startDate) return null;

  const totalCap = calculateTotalCap({ distance, period }, { startDate, endDate });
  const monthCount = countTermMonths({ startDate, endDate });
  const message = t('carEditor.capSummary', {
    count: monthCount,
    total: formatDistance(totalCap, unit),
    months: formatNumber(monthCount, 1, 0),
    monthly: formatDistance(totalCap / monthCount, unit),
  });
  return <NoticeBanner tone="success" message={message} />;
}
