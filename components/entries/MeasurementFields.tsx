import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Car } from '@/domain/cars/car';
import { CAR_FUELS, getQuantityUnit } from '@/domain/entries/fillFuel';
import { getQuantityDisplayUnit } from '@/domain/settings/displayUnits';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import type { FillFields } from '@/hooks/entries/useFillFields';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/settings/useSettings';
import { joinDetails } from '@/utils/text';
import { FieldRow } from '../common/forms/FieldRow';
import { FormTextField } from '../common/forms/FormTextField';
import { InlineSelect } from '../common/forms/InlineSelect';

interface MeasurementFieldsProps {
  form: EntryForm;
  fillFields: FillFields;
  car: Car;
  isFill: boolean;
  /** The car's latest reading is a useful reference only for a new entry. */
  isNewEntry: boolean;
}

/** The odometer and, for a fill, the quantity. A car with two fuels chooses between them. */
export function MeasurementFields({
  form,
  fillFields,
  car,
  isFill,
  isNewEntry,
}: MeasurementFieldsProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { formatNumber } = useFormatters();
  const [fuel, derivedField] = useWatch({ control: form.control, name: ['fuel', 'derivedField'] });
  const displayUnit = getQuantityDisplayUnit(settings, getQuantityUnit(fuel));
  // An imported fill can have a fuel that its car does not take.
  const fuels = [...new Set([...CAR_FUELS[car.fuelType], fuel])];
  // The unit distinguishes fuel from electricity, but not two liquid fuels.
  const namesFuels = fuels.filter((carFuel) => carFuel !== 'electric').length > 1;
  const fuelOptions = fuels.map((value) => ({
    value,
    label: namesFuels
      ? t(`cars.fuelType.${value}`)
      : t(`units.quantity.${getQuantityDisplayUnit(settings, getQuantityUnit(value))}`),
  }));
  const fuelSelector =
    fuels.length > 1 ? (
      <InlineSelect
        label={t(namesFuels ? 'entries.fuel' : 'entries.quantityUnit')}
        options={fuelOptions}
        value={fuel}
        valueText={displayUnit}
        onChange={fillFields.changeFuel}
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
          label={joinDetails(
            t(`entries.quantity.${displayUnit}`),
            namesFuels && t(`cars.fuelType.${fuel}`),
          )}
          inputMode="decimal"
          suffix={fuelSelector ? undefined : displayUnit}
          accessory={fuelSelector}
          selectTextOnFocus={derivedField === 'quantity'}
          onChangeText={(text) => fillFields.changeText('quantity', text)}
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
