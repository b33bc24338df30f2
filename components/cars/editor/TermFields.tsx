import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../common/forms/FieldRow';
import { FormDateField } from '../../common/forms/FormDateField';
import { FormTextField } from '../../common/forms/FormTextField';
import { InlineSelect } from '../../common/forms/InlineSelect';
import { addCalendarMonths } from '@/domain/calendarDate';
import { CAP_PERIODS } from '@/domain/cars/car';
import type { CarFormSections } from '@/domain/cars/carFormSections';
import type { CarForm } from '@/hooks/cars/useCarForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { CapSummary } from './CapSummary';
import { TermLengthPills } from './TermLengthPills';

const TYPICAL_TERM_MONTHS = 36;

interface TermFieldsProps {
  form: CarForm;
  sections: CarFormSections;
}

export function TermFields({ form, sections }: TermFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [termStart, financeEnd, unit] = useWatch({
    control: form.control,
    name: ['termStart', 'financeEnd', 'unit'],
  });
  const capPeriod = useFormField(form, 'capPeriod');
  const periodOptions = CAP_PERIODS.map((value) => ({
    value,
    label: t(`carEditor.capPeriods.${value}`),
  }));
  const typicalEndDate = termStart ? addCalendarMonths(termStart, TYPICAL_TERM_MONTHS) : undefined;
  return (
    <>
      <FieldRow>
        <FormDateField form={form} name="termStart" label={t('carEditor.termStart')} />
        {sections.termEnd ? (
          <FormDateField
            form={form}
            name="termEnd"
            label={t('carEditor.termEnd')}
            suggestedDate={financeEnd || typicalEndDate}
          />
        ) : null}
      </FieldRow>
      {sections.termEnd ? <TermLengthPills form={form} /> : null}
      {sections.cap ? (
        <>
          <FormTextField
            form={form}
            name="cap"
            nextField="startOdometer"
            label={t('carEditor.cap')}
            isWholeNumber
            suffix={sections.termEnd ? unit : `${unit} ${t('carEditor.capPeriods.month')}`}
            accessory={
              sections.termEnd ? (
                <InlineSelect
                  label={t('carEditor.capPeriod')}
                  options={periodOptions}
                  {...capPeriod}
                />
              ) : null
            }
          />
          <FormTextField
            form={form}
            name="startOdometer"
            label={t('carEditor.startOdometer')}
            isWholeNumber
            suffix={unit}
          />
          <CapSummary form={form} renewsMonthly={!sections.termEnd} />
        </>
      ) : null}
    </>
  );
}
