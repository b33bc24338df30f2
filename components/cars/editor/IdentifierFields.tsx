import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../common/forms/FormTextField';
import { NoticeBanner } from '@/components/common/NoticeBanner';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { useToday } from '@/context/TodayProvider';
import { getYear } from '@/domain/calendarDate';
import { decodeVin, isVin, type DecodedVin } from '@/domain/cars/vin';
import type { CarForm } from '@/hooks/cars/useCarForm';
import { useSettings } from '@/hooks/settings/useSettings';
import { PictureField } from './PictureField';

const DECODED_FIELDS: (keyof DecodedVin)[] = ['make', 'model', 'year'];

export type IdentifierField = 'plate' | 'vin' | 'picture';

interface IdentifierFieldsProps {
  form: CarForm;
  /** Shown and focused from the start. */
  initialField?: IdentifierField;
}

/** The plate, the VIN and the picture, each collapsed to a pill until it has a value. */
export function IdentifierFields({ form, initialField }: IdentifierFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { countryCode } = useSettings();
  const [hasStoredVin] = useState(() => form.getValues('vin') !== '');
  const [isVinShown, setIsVinShown] = useState(hasStoredVin || initialField === 'vin');
  const [hasStoredPlate] = useState(() => form.getValues('plate') !== '');
  const [isPlateShown, setIsPlateShown] = useState(hasStoredPlate || initialField === 'plate');
  const [previousVin, setPreviousVin] = useState(() => form.getValues('vin'));
  const [unknownFields, setUnknownFields] = useState<(keyof DecodedVin)[] | null>(null);

  function fillDecodedFields(): void {
    const vin = form.getValues('vin');
    if (!isVin(vin)) {
      setUnknownFields(null);
      form.setError('vin', { message: 'carEditor.vinInvalid' }, { shouldFocus: true });
      return;
    }
    form.clearErrors('vin');
    const decodedVin = decodeVin(vin, getYear(today), countryCode);
    const previousValues = isVin(previousVin)
      ? decodeVin(previousVin, getYear(today), countryCode)
      : null;
    for (const field of DECODED_FIELDS) {
      const value = decodedVin[field];
      // A value that the previous VIN supplied describes another car. A typed one stays.
      const isStale = form.getValues(field) === String(previousValues?.[field] ?? '');
      if (value !== null || isStale)
        form.setValue(field, String(value ?? ''), { shouldDirty: true, shouldValidate: true });
    }
    setPreviousVin(vin);
    setUnknownFields(DECODED_FIELDS.filter((field) => decodedVin[field] === null));
  }

  const unknownFieldNames = unknownFields
    ?.map((field) => t(`carEditor.${field}`).toLowerCase())
    .join(', ');
  return (
    <>
      {isPlateShown ? (
        <FormTextField
          form={form}
          name="plate"
          label={t('carEditor.plate')}
          autoFocus={!hasStoredPlate}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ) : null}
      {isVinShown ? (
        <FormTextField
          form={form}
          name="vin"
          label={t('carEditor.vin')}
          autoFocus={!hasStoredVin}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={fillDecodedFields}
        />
      ) : null}
      <PillRow>
        {isPlateShown ? null : (
          <Pill
            icon="card-outline"
            label={t('carEditor.plate')}
            onPress={() => setIsPlateShown(true)}
          />
        )}
        <Pill
          icon="barcode-outline"
          label={t('carEditor.decodeVin')}
          isSelected={isVinShown}
          onPress={isVinShown ? fillDecodedFields : () => setIsVinShown(true)}
        />
        <PictureField form={form} isInitiallyOpen={initialField === 'picture'} />
      </PillRow>
      {unknownFields?.length === 0 ? (
        <NoticeBanner tone="success" icon="checkmark-circle" message={t('carEditor.vinDecoded')} />
      ) : null}
      {unknownFieldNames ? (
        <NoticeBanner message={t('carEditor.vinIncomplete', { fields: unknownFieldNames })} />
      ) : null}
    </>
  );
}
