import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EntryFormSource } from '@/database/views/entryFormSource';
import type { Car } from '@/domain/cars/car';
import type { EntryFormValues } from '@/domain/entries/entryForm';
import { calculateDraftConsumption } from '@/domain/entries/fillAnomaly';
import { getQuantityUnit } from '@/domain/entries/fillFuel';
import { listFrequentAmounts } from '@/domain/entries/recentFills';
import { calculateUnitPrice } from '@/domain/entries/fillPricing';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import type { FillFields } from '@/hooks/entries/useFillFields';
import { useFillNeighbours } from '@/hooks/entries/useFillNeighbours';
import { useFuelFormatters } from '@/hooks/entries/useFuelFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { GradientCardFooter } from '../common/GradientCardFooter';
import { StatusChip } from '../common/StatusChip';
import { CardPill } from './CardPill';
import { ChargingPills } from './ChargingPills';

interface FillPreviewProps {
  form: EntryForm;
  fillFields: FillFields;
  car: Car;
  source: EntryFormSource;
}

/** The amount card's footer for a fill: its shortcuts or unit price, and its economy. */
export function FillPreview({ form, fillFields, car, source }: FillPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatInputAmount, formatMoney, formatRoundedMoney } = useFormatters();
  const { describeUnitPrice, formatEconomy } = useFuelFormatters();
  const values = useWatch({ control: form.control }) as EntryFormValues;
  const { date, fuel, currency } = values;
  const quantityUnit = getQuantityUnit(fuel);
  const { data: neighbours } = useFillNeighbours({
    id: source.entry?.id,
    carId: car.id,
    fuel,
    date,
  });

  const fill = fillFields.parseValues(values);
  const consumption = neighbours && calculateDraftConsumption(fill, neighbours);
  const knownPrice = fillFields.findPrice(values);
  const unitPrice = calculateUnitPrice(fill) ?? knownPrice?.unitPrice;

  function describePrice(): string {
    if (values.amountKind !== 'paid') return t('entries.countsWithoutAmount');
    if (!unitPrice) return t('entries.amountIsEnough');
    const grade = unitPrice === knownPrice?.unitPrice && knownPrice.grade;
    return joinDetails(
      grade && t(`fuel.grades.${grade}`),
      describeUnitPrice(unitPrice, currency, quantityUnit),
    );
  }

  function renderPrice(): ReactNode {
    if (fuel === 'electric') {
      return (
        <ChargingPills form={form} fillFields={fillFields} values={values} unitPrice={unitPrice} />
      );
    }
    const needsAmount = values.amountKind === 'paid' && values.amount === '';
    const amounts = needsAmount ? listFrequentAmounts(source.recentFills, values) : [];
    return (
      <View className="min-h-9 shrink flex-row flex-wrap content-center items-center gap-x-1.5 gap-y-2">
        {amounts.map((amountCents) => {
          const formatAmount = amountCents % 100 === 0 ? formatRoundedMoney : formatMoney;
          return (
            <CardPill
              key={amountCents}
              label={formatAmount(amountCents, currency)}
              onPress={() =>
                fillFields.changeText('amount', formatInputAmount(amountCents, currency))
              }
            />
          );
        })}
        {amounts.length === 0 || unitPrice ? (
          <AppText variant="caption" color="onGradientVariant" className="shrink">
            {describePrice()}
          </AppText>
        ) : null}
      </View>
    );
  }

  return (
    <GradientCardFooter>
      {renderPrice()}
      {consumption ? (
        <StatusChip tone="ahead" label={formatEconomy(consumption, car.unit, quantityUnit)} />
      ) : null}
    </GradientCardFooter>
  );
}
