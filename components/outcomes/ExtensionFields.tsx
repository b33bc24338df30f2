import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { addCalendarMonths } from '@/domain/calendarDate';
import type { TermProfile } from '@/domain/cars/car';
import { calculateExtendedCap } from '@/domain/contracts/distanceCap';
import type { OutcomeForm } from '@/hooks/outcomes/useOutcomeForm';
import { useFormatters } from '@/hooks/useFormatters';
import { FormDateField } from '../common/forms/FormDateField';
import { FormTextField } from '../common/forms/FormTextField';
import { NoticeBanner } from '../common/NoticeBanner';
import { Pill } from '../common/Pill';
import { PillRow } from '../common/PillRow';

const TYPICAL_EXTENSION_MONTHS = 12;

interface ExtensionFieldsProps {
  form: OutcomeForm;
  profile: TermProfile;
}

export function ExtensionFields({ form, profile }: ExtensionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDistance } = useFormatters();
  const endDate = useWatch({ control: form.control, name: 'endDate' });
  const { car, term } = profile;
  const status = getAllowanceStatus(profile, today);
  const suggestedCap =
    status && endDate > status.term.endDate ? calculateExtendedCap(status.term, endDate) : null;

  return (
    <>
      <FormDateField
        form={form}
        name="endDate"
        label={t('termEnd.newEnd')}
        suggestedDate={addCalendarMonths(term.endDate ?? today, TYPICAL_EXTENSION_MONTHS)}
      />
      {status ? (
        <>
          <FormTextField
            form={form}
            name="cap"
            label={t('termEnd.newCap')}
            isWholeNumber
            suffix={car.unit}
          />
          <NoticeBanner message={t('termEnd.hints.extended')} />
        </>
      ) : null}
      {suggestedCap ? (
        <PillRow>
          <Pill
            icon="speedometer"
            label={t('termEnd.sameAllowance', { distance: formatDistance(suggestedCap, car.unit) })}
            onPress={() => form.setValue('cap', String(suggestedCap), { shouldValidate: true })}
          />
        </PillRow>
      ) : null}
    </>
  );
}
