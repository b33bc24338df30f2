import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/context/TodayProvider';
import type { CarProfile } from '@/domain/cars/car';
import { parseWholeNumber } from '@/domain/numberInput';
import type { OdometerReading } from '@/domain/odometer/odometer';
import { useReadingForm } from '@/hooks/odometer/useReadingForm';
import { joinDetails } from '@/utils/text';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { FormDateField } from '../common/forms/FormDateField';
import { TextButton } from '../common/TextButton';
import { ConflictingRowLink } from './ConflictingRowLink';
import { OdometerInput } from './OdometerInput';
import { ReadingEffect } from './ReadingEffect';

interface ReadingEditorProps {
  profile: CarProfile;
  /** The reading to edit; null adds today's. */
  reading: OdometerReading | null;
  isDeletable: boolean;
}

export function ReadingEditor({ profile, reading, isDeletable }: ReadingEditorProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { form, submitReading, submitUnchangedReading, requestDeletion } = useReadingForm(
    profile,
    reading,
  );
  const odometerText = useWatch({ control: form.control, name: 'odometer' });
  const { car } = profile;
  const label = t(reading ? 'odometer.label' : 'odometer.today');
  return (
    <View className="gap-2 pt-1">
      <AppText role="heading" variant="overline" color="onSurfaceVariant" className="text-center">
        {joinDetails(car.name, label)}
      </AppText>
      <OdometerInput form={form} car={car} label={label} onSubmit={submitReading} />
      <ConflictingRowLink form={form} name="odometer" />
      {reading ? (
        <FormDateField form={form} name="date" label={t('common.date')} maxDate={today} />
      ) : (
        <ReadingEffect profile={profile} odometer={parseWholeNumber(odometerText)} />
      )}
      <ActionButton label={t('odometer.save')} className="mt-3" onPress={submitReading} />
      {!reading && car.odometerUpdatedAt < today ? (
        <TextButton label={t('odometer.notDriven')} onPress={submitUnchangedReading} />
      ) : null}
      {reading && isDeletable ? (
        <TextButton
          color="danger"
          label={t('odometer.delete')}
          onPress={() => requestDeletion(reading)}
        />
      ) : null}
    </View>
  );
}
