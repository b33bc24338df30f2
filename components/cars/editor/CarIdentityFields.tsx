import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../common/forms/FieldRow';
import { FormTextField } from '../../common/forms/FormTextField';
import { InlineSelect } from '../../common/forms/InlineSelect';
import { SelectField } from '../../common/forms/SelectField';
import type { CarForm } from '@/hooks/cars/useCarForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { listDistanceUnitOptions, listFuelTypeOptions } from '../carOptions';
import { IdentifierFields, type IdentifierField } from './IdentifierFields';
import { ConflictingRowLink } from '../../odometer/ConflictingRowLink';

interface CarIdentityFieldsProps {
  form: CarForm;
  initialField?: IdentifierField;
}

export function CarIdentityFields({ form, initialField }: CarIdentityFieldsProps): ReactNode {
  const { t } = useTranslation();
  const fuelType = useFormField(form, 'fuelType');
  const unit = useFormField(form, 'unit');
  const fuelTypeOptions = listFuelTypeOptions(t);
  const unitOptions = listDistanceUnitOptions(t);
  return (
    <>
      <FieldRow columnWeights={[5, 2]}>
        <FormTextField
          form={form}
          name="name"
          nextField="year"
          label={t('carEditor.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="year"
          nextField="make"
          label={t('carEditor.year')}
          inputMode="numeric"
          maxLength={4}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          form={form}
          name="make"
          nextField="model"
          label={t('carEditor.make')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="model"
          nextField="odometer"
          label={t('carEditor.model')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FieldRow>
      <IdentifierFields form={form} initialField={initialField} />
      <FieldRow>
        <SelectField label={t('carEditor.fuelType')} options={fuelTypeOptions} {...fuelType} />
        <FormTextField
          form={form}
          name="odometer"
          label={t('odometer.today')}
          isWholeNumber
          accessory={
            <InlineSelect
              label={t('carEditor.unit')}
              options={unitOptions}
              valueText={unit.value}
              {...unit}
            />
          }
        />
      </FieldRow>
      <ConflictingRowLink form={form} name="odometer" />
    </>
  );
}
