import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  needsOdometer,
  type NewCarFormValues,
  type NewCarKey,
} from '@/domain/historyImport/newCarForm';
import type { ImportedCar } from '@/domain/historyImport/parsedHistory';
import { useCarProfiles } from '@/hooks/cars/useCars';
import { useFormField } from '@/hooks/forms/useFormField';
import type { SelectOption } from '@/utils/selectOption';
import { listFuelTypeOptions } from '../cars/carOptions';
import { FieldRow } from '../common/forms/FieldRow';
import { FormTextField } from '../common/forms/FormTextField';
import { SelectField } from '../common/forms/SelectField';
import { abbreviateCell } from './abbreviateCell';

interface TargetCarFieldsProps {
  form: UseFormReturn<NewCarFormValues>;
  carKey: NewCarKey;
  car: ImportedCar;
  /** Null for a new car. */
  targetCarId: string | null;
  onChangeTarget: (carId: string | null) => void;
}

export function TargetCarFields({
  form,
  carKey,
  car,
  targetCarId,
  onChangeTarget,
}: TargetCarFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { data: profiles = [] } = useCarProfiles();
  const fuelType = useFormField(form, `${carKey}.fuelType`);
  const targetLabel = car.name
    ? t('historyImport.addCarTo', { car: abbreviateCell(car.name) })
    : t('historyImport.addTo');
  const targetOptions: SelectOption<string | null>[] = [
    { value: null, label: t('historyImport.newCar'), icon: 'add' },
    ...profiles.map(({ car: { id, name } }) => ({
      value: id,
      label: name,
      icon: 'car-sport' as const,
    })),
  ];
  const fuelTypeOptions = listFuelTypeOptions(t);
  const isNewCar = targetCarId === null;
  return (
    <>
      {profiles.length > 0 ? (
        <SelectField
          label={targetLabel}
          options={targetOptions}
          value={targetCarId}
          onChange={onChangeTarget}
        />
      ) : null}
      {isNewCar ? (
        <>
          <FormTextField
            form={form}
            name={`${carKey}.name`}
            label={t('carEditor.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FieldRow>
            <SelectField label={t('carEditor.fuelType')} options={fuelTypeOptions} {...fuelType} />
            {needsOdometer(car) ? (
              <FormTextField
                form={form}
                name={`${carKey}.odometer`}
                label={t('odometer.today')}
                isWholeNumber
                suffix={car.unit}
              />
            ) : null}
          </FieldRow>
        </>
      ) : null}
    </>
  );
}
