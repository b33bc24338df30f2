import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Car } from '@/domain/cars/car';
import { getQuantityDisplayUnit } from '@/domain/settings/displayUnits';
import { parseEntryForm, type EntryFormValues } from '@/domain/entries/entryForm';
import { inferFuel } from '@/domain/entries/fillFuel';
import { calculateFillConsumptions } from '@/domain/entries/fuelEconomy';
import { toDisplayQuantity } from '@/domain/units';
import { useEconomyFills } from '@/hooks/entries/useEconomyFills';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import { useFormatters } from '@/hooks/useFormatters';
import { useFuelFormatters } from '@/hooks/entries/useFuelFormatters';
import { useSettings } from '@/hooks/settings/useSettings';
import { AppText } from '../common/AppText';
import { GradientCardFooter } from '../common/GradientCardFooter';
import { StatusChip } from '../common/StatusChip';

interface FillPreviewProps {
  form: EntryForm;
  car: Car;
  /** The stored entry that the typed values replace. */
  entryId: string | undefined;
}

/** The unit price and economy of the fill being typed. */
export function FillPreview({ form, car, entryId }: FillPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { formatEconomy } = useFuelFormatters();
  const values = useWatch({ control: form.control }) as EntryFormValues;
  const { date, quantityUnit } = values;
  const displayUnit = getQuantityDisplayUnit(useSettings(), quantityUnit);
  const series = { carId: car.id, fuel: inferFuel(car.fuelType, quantityUnit) };
  const { data: storedFills = [] } = useEconomyFills(series, date);

  const fill = parseEntryForm(values, displayUnit);
  const consumption = calculateFillConsumptions([
    ...storedFills.filter(({ id }) => id !== entryId),
    fill,
  ]).find((candidate) => candidate.fill === fill);
  const unitPrice =
    fill.quantity &&
    fill.amountCents &&
    fill.amountCents / 100 / toDisplayQuantity(fill.quantity, displayUnit);
  return (
    <GradientCardFooter>
      <AppText variant="caption" color="onGradientVariant" className="py-1">
        {unitPrice
          ? t(`entries.unitPrice.${displayUnit}`, {
              price: formatPrice(unitPrice, fill.currency, 3),
            })
          : t('entries.amountIsEnough')}
      </AppText>
      {consumption ? (
        <StatusChip tone="ahead" label={formatEconomy(consumption, car.unit, quantityUnit)} />
      ) : null}
    </GradientCardFooter>
  );
}
