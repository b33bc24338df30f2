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

const DECODED_FIELDS: (keyof DecodedVin)[] = ['make', 'model', 'year'];

interface VinFieldsProps {
  form: CarForm;
}

export function VinFields({ form }: VinFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [hasStoredVin] = useState(() => form.getValues('vin') !== '');
  const [isExpanded, setIsExpanded] = useState(hasStoredVin);
  const [unknownFields, setUnknownFields] = useState<(keyof DecodedVin)[] | null>(null);

  function fillDecodedFields(): void {
    const vin = form.getValues('vin');
    if (!isVin(vin)) {
      setUnknownFields(null);
      form.setError('vin', { message: 'carEditor.vinInvalid' }, { shouldFocus: true });
      return;
    }
    form.clearErrors('vin');
    const decodedVin = decodeVin(vin, getYear(today));
    for (const field of DECODED_FIELDS) {
      const value = decodedVin[field];
      if (value !== null)
        form.setValue(field, String(value), { shouldDirty: true, shouldValidate: true });
    }
    setUnknownFields(DECODED_FIELDS.filter((field) => decodedVin[field] === null));
  }

  const unknownFieldNames = unknownFields
    ?.map((field) => t(`carEditor.${field}`).toLowerCase())
    .join(', ');
  return (
    <>
      {isExpanded ? (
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
        <Pill
          icon="barcode-outline"
          label={t('carEditor.decodeVin')}
          isSelected={isExpanded}
          onPress={isExpanded ? fillDecodedFields : () => setIsExpanded(true)}
        />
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
