import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/context/TodayProvider';
import type { EntryFormSource } from '@/database/views/entryFormSource';
import { getQuantityUnit } from '@/domain/entries/fillFuel';
import { listDueJobKeys } from '@/domain/schedules/jobForecast';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import type { FillFields } from '@/hooks/entries/useFillFields';
import { useFieldErrorText } from '@/hooks/forms/useFieldErrorText';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormField } from '@/hooks/forms/useFormField';
import { listCarOptions } from '../cars/carOptions';
import { DatePickerTrigger } from '../common/forms/DatePickerTrigger';
import { FieldError } from '../common/forms/FieldError';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { SelectRow } from '../common/rows/SelectRow';
import { SwitchRow } from '../common/rows/SwitchRow';

interface EntryDetailRowsProps {
  form: EntryForm;
  fillFields: FillFields;
  source: EntryFormSource;
}

export function EntryDetailRows({ form, fillFields, source }: EntryDetailRowsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  const [type, fuel, fullTank] = useWatch({
    control: form.control,
    name: ['type', 'fuel', 'fullTank'],
  });
  const quantityUnit = getQuantityUnit(fuel);
  const date = useFormField(form, 'date');
  const dateError = useFieldErrorText(useFormState({ control: form.control }).errors.date);
  const carId = useFormField(form, 'carId');
  const cars = source.profiles.map(({ car }) => car);
  const dateText =
    date.value === today ? t('common.today') : formatCalendarDate(date.value, 'dayMonthYear');

  function changeCar(nextCarId: string): void {
    carId.onChange(nextCarId);
    const nextCar = cars.find(({ id }) => id === nextCarId);
    if (nextCar) fillFields.adaptToCar(nextCar);
    const hasChosenJobs = source.entry !== null || form.getFieldState('jobKeys').isTouched;
    if (!hasChosenJobs)
      form.setValue('jobKeys', listDueJobKeys(source.serviceSchedules, nextCarId));
  }

  return (
    <View>
      <RowGroup>
        {type === 'fill' ? (
          <SwitchRow
            icon={quantityUnit === 'kWh' ? 'battery-full' : 'water'}
            tint="gold"
            title={t(`entries.full.${quantityUnit}`)}
            isOn={fullTank}
            onChange={(isOn) =>
              form.setValue('fullTank', isOn, { shouldDirty: true, shouldTouch: true })
            }
          />
        ) : null}
        <DatePickerTrigger
          title={t('common.date')}
          initialDate={date.value}
          maxDate={today}
          onSelect={date.onChange}
        >
          {(openPicker) => (
            <ListRow
              icon="calendar"
              tint="blue"
              title={t('common.date')}
              aria-label={`${t('common.date')}, ${dateText}`}
              value={dateText}
              onPress={openPicker}
            />
          )}
        </DatePickerTrigger>
        <SelectRow
          icon="car-sport"
          title={t('common.car')}
          options={listCarOptions(cars)}
          value={carId.value}
          onChange={changeCar}
        />
      </RowGroup>
      <FieldError message={dateError} />
    </View>
  );
}
