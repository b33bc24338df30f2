import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import type { TermProfile } from '@/domain/cars/car';
import type { TermEndValues } from '@/domain/contracts/termEndForm';
import { parseWholeNumber } from '@/domain/numberInput';
import { EmptyState } from '../common/screens/EmptyState';
import { FormTextField } from '../common/forms/FormTextField';
import { GradientCard } from '../common/GradientCard';
import { NoticeBanner } from '../common/NoticeBanner';
import { ConflictingRowLink } from '../odometer/ConflictingRowLink';
import { SettlementHeadline } from './SettlementHeadline';
import { TermExtensionFields } from './TermExtensionFields';

interface TermOutcomeFieldsProps {
  form: UseFormReturn<TermEndValues>;
  profile: TermProfile;
}

export function TermOutcomeFields({ form, profile }: TermOutcomeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [kind, odometerText] = useWatch({
    control: form.control,
    name: ['kind', 'odometer'],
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
    const finalOdometer = parseWholeNumber(odometerText);
    const isReadingComplete = finalOdometer !== null && finalOdometer >= car.odometer;
    return (
      <>
        <FormTextField
          form={form}
          name="odometer"
          label={t('termEnd.finalReading')}
          isWholeNumber
          suffix={car.unit}
        />
        <ConflictingRowLink form={form} name="odometer" />
        {status && isReadingComplete ? (
          <GradientCard>
            <SettlementHeadline
              overline={t('termEnd.settlement')}
              status={status}
              totalDistance={Math.max(0, finalOdometer - term.startOdometer)}
            />
          </GradientCard>
        ) : null}
        <NoticeBanner icon="archive" message={t('termEnd.hints.returned')} />
      </>
    );
  }

  return <TermExtensionFields form={form} profile={profile} />;
}
