import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import type { TermProfile } from '@/domain/cars/car';
import { calculateSettlement } from '@/domain/contracts/settlement';
import { parseWholeNumber } from '@/domain/numberInput';
import { useFormField } from '@/hooks/forms/useFormField';
import type { OutcomeForm } from '@/hooks/outcomes/useOutcomeForm';
import { useFormatters } from '@/hooks/useFormatters';
import { SettlementHeadline } from '../allowance/SettlementHeadline';
import { FormTextField } from '../common/forms/FormTextField';
import { GradientCard } from '../common/GradientCard';
import { Pill } from '../common/Pill';
import { PillRow } from '../common/PillRow';
import { FileTile } from '../documents/editor/FileTile';

interface ReturnFieldsProps {
  form: OutcomeForm;
  profile: TermProfile;
  onAddPhotos: () => void;
}

/** The settlement estimate, and the optional settlement cost and condition photos. */
export function ReturnFields({ form, profile, onAddPhotos }: ReturnFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatInputAmount } = useFormatters();
  const [date, odometerText] = useWatch({ control: form.control, name: ['date', 'odometer'] });
  const photos = useFormField(form, 'photos');
  const [isSettlementShown, setIsSettlementShown] = useState(
    () => form.getValues('settlement') !== '',
  );
  const { car, term } = profile;
  const status = getAllowanceStatus(profile, date);
  const odometer = parseWholeNumber(odometerText);
  // A reading with fewer digits than the car's latest is still being typed.
  const isReadingComplete =
    odometer !== null && String(odometer).length >= String(car.odometer).length;
  const totalDistance = isReadingComplete ? Math.max(0, odometer - term.startOdometer) : null;

  function showSettlement(): void {
    const chargeCents = status && calculateSettlement(status.term, totalDistance ?? 0).chargeCents;
    if (chargeCents)
      form.setValue('settlement', formatInputAmount(chargeCents, term.currency), {
        shouldDirty: true,
      });
    setIsSettlementShown(true);
  }

  return (
    <>
      {status && totalDistance !== null ? (
        <GradientCard>
          <SettlementHeadline
            overline={t('termEnd.settlement')}
            status={status}
            totalDistance={totalDistance}
          />
        </GradientCard>
      ) : null}
      {isSettlementShown ? (
        <FormTextField
          form={form}
          name="settlement"
          label={t('termEnd.settlementPaid')}
          inputMode="decimal"
          suffix={term.currency}
        />
      ) : null}
      {photos.value.length > 0 ? (
        <View className="-m-[5px] flex-row flex-wrap">
          {photos.value.map((file, index) => (
            <View key={file.path} className="w-[33.3%] p-[5px]">
              <FileTile
                file={file}
                position={index + 1}
                onRemove={() => photos.onChange(photos.value.filter((photo) => photo !== file))}
              />
            </View>
          ))}
        </View>
      ) : null}
      <PillRow>
        {isSettlementShown ? null : (
          <Pill icon="add" label={t('termEnd.logSettlement')} onPress={showSettlement} />
        )}
        <Pill icon="camera" label={t('termEnd.addPhotos')} onPress={onAddPhotos} />
      </PillRow>
    </>
  );
}
