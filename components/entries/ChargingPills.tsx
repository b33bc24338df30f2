import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHARGING_LOCATIONS, type ChargingLocation } from '@/domain/entries/entry';
import type { EntryFormValues } from '@/domain/entries/entryForm';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import type { FillFields } from '@/hooks/entries/useFillFields';
import { useFuelFormatters } from '@/hooks/entries/useFuelFormatters';
import { joinDetails } from '@/utils/text';
import { CardPill } from './CardPill';

interface ChargingPillsProps {
  form: EntryForm;
  fillFields: FillFields;
  values: EntryFormValues;
  /** Per kWh. The selected location shows it. */
  unitPrice: number | undefined;
}

export function ChargingPills({
  form,
  fillFields,
  values,
  unitPrice,
}: ChargingPillsProps): ReactNode {
  const { t } = useTranslation();
  const { formatKwhPrice } = useFuelFormatters();
  const isFree = values.amountKind === 'free';
  const priceText = unitPrice && formatKwhPrice(unitPrice, values.currency);

  /** Null selects a free charge. */
  function selectSource(chargingLocation: ChargingLocation | null): void {
    form.setValue('chargingLocation', chargingLocation, { shouldDirty: true, shouldTouch: true });
    if (chargingLocation === null) fillFields.changeAmountKind('free');
    else if (isFree) fillFields.changeAmountKind('paid');
    const needsOnlyEnergy =
      chargingLocation === null || fillFields.findPrice({ ...values, chargingLocation }) !== null;
    if (needsOnlyEnergy && values.quantity === '') form.setFocus('quantity');
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('entries.chargingLocation.label')}
      className="shrink flex-row flex-wrap gap-x-1.5 gap-y-2"
    >
      {CHARGING_LOCATIONS.map((location) => {
        const isSelected = !isFree && location === values.chargingLocation;
        return (
          <CardPill
            key={location}
            label={joinDetails(t(`entries.chargingLocation.${location}`), isSelected && priceText)}
            isSelected={isSelected}
            onPress={() => selectSource(location)}
          />
        );
      })}
      <CardPill
        label={t('entries.amountKind.free')}
        isSelected={isFree}
        onPress={() => selectSource(null)}
      />
    </View>
  );
}
