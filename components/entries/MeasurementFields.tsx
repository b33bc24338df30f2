import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Car } from '@/domain/cars/car';
import { getQuantityDisplayUnit } from '@/domain/settings/displayUnits';
import { QUANTITY_UNITS } from '@/domain/units';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormField } from '@/hooks/forms/useFormField';
import { useSettings } from '@/hooks/settings/useSettings';
import { FieldRow } from '../common/forms/FieldRow';
import { FormTextField } from '../common/forms/FormTextField';
import { InlineSelect } from '../common/forms/InlineSelect';

interface MeasurementFieldsProps {
  form: EntryForm;
  car: Car;
  isFill: boolean;
  /** The car's latest reading is a useful reference only for a new entry. */
  isNewEntry: boolean;
}

/** The odometer and, for a fill, the quantity. A hybrid chooses between fuel and kWh. */
export function MeasurementFields({
  form,
  car,
  isFill,
  isNewEntry,
}: MeasurementFieldsProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { formatNumber } = useFormatters();
  const quantityUnit = useFormField(form, 'quantityUnit');
  const displayUnit = getQuantityDisplayUnit(settings, quantityUnit.value);
  const unitOptions = QUANTITY_UNITS.map((value) => ({
    value,
    label: t(`units.quantity.${getQuantityDisplayUnit(settings, value)}`),
  }));
  const unitSelector =
    car.fuelType === 'hybrid' ? (
      <InlineSelect
        label={t('entries.quantityUnit')}
        options={unitOptions}
        valueText={displayUnit}
        {...quantityUnit}
      />
    ) : null;
  const odometerLabel = isNewEntry
    ? t('entries.odometer', { last: formatNumber(car.odometer) })
    : t('odometer.label');
  return (
    <FieldRow columnWeights={[2, 3]}>
      {isFill ? (
        <FormTextField
          form={form}
          name="quantity"
          nextField="odometer"
          label={t(`entries.quantity.${displayUnit}`)}
          inputMode="decimal"
          suffix={unitSelector ? undefined : displayUnit}
          accessory={unitSelector}
        />
      ) : null}
      <FormTextField
        form={form}
        name="odometer"
        label={odometerLabel}
        isWholeNumber
        suffix={car.unit}
      />
    </FieldRow>
  );
}
