import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addCalendarMonths } from '@/domain/calendarDate';
import { countTermMonths } from '@/domain/contracts/termCalendar';
import type { CarForm } from '@/hooks/cars/useCarForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { PillSelector } from '../../common/PillSelector';

const USUAL_MONTH_COUNTS = [24, 36, 48];

interface TermLengthPillsProps {
  form: CarForm;
}

/** Sets the term's end from its start, once that is chosen. */
export function TermLengthPills({ form }: TermLengthPillsProps): ReactNode {
  const { t } = useTranslation();
  const startDate = useWatch({ control: form.control, name: 'termStart' });
  const termEnd = useFormField(form, 'termEnd');
  if (!startDate) return null;
  return (
    <PillSelector
      label={t('carEditor.termLength')}
      options={USUAL_MONTH_COUNTS.map((value) => ({
        value,
        label: t('carEditor.termMonths', { months: value }),
      }))}
      value={termEnd.value ? countTermMonths({ startDate, endDate: termEnd.value }) : 0}
      onChange={(monthCount) => termEnd.onChange(addCalendarMonths(startDate, monthCount))}
    />
  );
}
