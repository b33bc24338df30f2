import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  getNewCarKey,
  needsOdometer,
  type NewCarFormValues,
} from '@/domain/historyImport/newCarForm';
import type { ImportPlan } from '@/domain/historyImport/importPlan';
import type { ImportedCar } from '@/domain/historyImport/parsedHistory';
import { useCarProfiles } from '@/hooks/cars/useCars';
import { useFormField } from '@/hooks/forms/useFormField';
import type { SelectOption } from '@/utils/selectOption';
import { listFuelTypeOptions } from '../cars/carOptions';
import { FieldRow } from '../common/forms/FieldRow';
import { FormTextField } from '../common/forms/FormTextField';
import { SelectField } from '../common/forms/SelectField';
import { NoticeBanner } from '../common/NoticeBanner';
import { abbreviateCell } from './abbreviateCell';

interface TargetCarFieldsProps {
  form: UseFormReturn<NewCarFormValues>;
  car: ImportedCar;
  plan: ImportPlan;
  /** Receives null for a new car. */
  onChangeTarget: (carId: string | null) => void;
}

export function TargetCarFields({
  form,
  car,
  plan,
  onChangeTarget,
}: TargetCarFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { data: profiles = [] } = useCarProfiles();
  const carKey = getNewCarKey(car);
  const targetCarId = plan.targets.get(car.name)?.carId ?? null;
  const mismatchedCar = plan.mismatchedCars.get(car.name);
  const losesReadings = plan.existingCars.some(
    (target) => target.car.id === targetCarId && target.mismatch,
  );
  const fuelType = useFormField(form, `${carKey}.fuelType`);
  const targetLabel = car.name
    ? t('historyImport.addCarTo', { car: abbreviateCell(car.name) })
    : t('historyImport.addTo');
  const targetOptions: SelectOption<string | null>[] = [
    { value: null, label: t('historyImport.newCar'), icon: 'add' },
    ...profiles.map(({ car: { id, name, archived } }) => ({
      value: id,
      label: archived ? t('historyImport.archivedCar', { car: name }) : name,
      icon: archived ? ('archive' as const) : ('car-sport' as const),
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
      {mismatchedCar ? (
        <NoticeBanner
          icon="speedometer"
          message={t('historyImport.mismatch.newCar', { car: mismatchedCar.name })}
        />
      ) : null}
      {losesReadings ? (
        <NoticeBanner
          tone="warning"
          icon="speedometer"
          message={t('historyImport.mismatch.dropped')}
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
