import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { getAllowanceStatus } from '@/domain/allowanceStatus';
import { addCalendarMonths } from '@/domain/calendarDate';
import type { TermProfile } from '@/domain/car';
import { calculateExtendedCap } from '@/domain/distanceCap';
import type { TermEndValues } from '@/domain/forms/termEndForm';
import { parseWholeNumber } from '@/domain/numberInput';
import { useFormatters } from '@/hooks/useFormatters';
import { EmptyState } from '../common/EmptyState';
import { FormDateField } from '../common/FormDateField';
import { FormTextField } from '../common/FormTextField';
import { GradientCard } from '../common/GradientCard';
import { NoticeBanner } from '../common/NoticeBanner';
import { SettlementHeadline } from './SettlementHeadline';

const TYPICAL_EXTENSION_MONTHS = 12;

interface TermOutcomeFieldsProps {
  form: UseFormReturn<TermEndValues>;
  profile: TermProfile;
}

export function TermOutcomeFields({ form, profile }: TermOutcomeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDistance } = useFormatters();
  const [kind, odometerText, endDate] = useWatch({
    control: form.control,
    name: ['kind', 'odometer', 'endDate'],
  });
  const { car, term } = profile;
  const status = getAllowanceStatus(profile, today);

  if (kind === 'bought')
    return (
      <EmptyState
        icon="car-sport"
        title={t('termEnd.done.bought', { car: car.name })}
        message={t('termEnd.hints.bought')}
      />
    );

  if (kind === 'returned') {
    const totalDistance = Math.max(
      0,
      (parseWholeNumber(odometerText) ?? car.odometer) - term.startOdometer,
    );
    return (
      <>
        <FormTextField
          form={form}
          name="odometer"
          label={t('termEnd.finalReading')}
          inputMode="numeric"
          suffix={car.unit}
        />
        {status ? (
          <GradientCard>
            <SettlementHeadline
              overline={t('termEnd.settlement')}
              status={status}
              totalDistance={totalDistance}
            />
          </GradientCard>
        ) : null}
        <NoticeBanner icon="archive" message={t('termEnd.hints.returned')} />
      </>
    );
  }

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
            inputMode="numeric"
            suffix={car.unit}
          />
          {endDate > status.term.endDate ? (
            <NoticeBanner
              tone="success"
              message={t('termEnd.sameAllowance', {
                distance: formatDistance(calculateExtendedCap(status.term, endDate), car.unit),
              })}
            />
          ) : null}
          <NoticeBanner message={t('termEnd.hints.extended')} />
        </>
      ) : null}
    </>
  );
}
