import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FuelType } from '@/domain/cars/car';
import type { CurrencyCost } from '@/domain/costs/carCost';
import type { CostPart } from '@/domain/costs/costPart';
import { sumBy } from '@/domain/sumBy';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/rows/RowGroup';
import { getPartColor } from './partColors';

interface CostPartRowsProps {
  cost: CurrencyCost;
  fuelType: FuelType;
}

export function CostPartRows({
  cost: { currency, parts },
  fuelType,
}: CostPartRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatRoundedMoney } = useFormatters();
  const paidCents = sumBy(parts, ({ totalCents }) => Math.max(0, totalCents));

  function getLabel({ kind, totalCents }: CostPart): string {
    if (kind === 'fill' && fuelType === 'electric') return t('costs.parts.charge');
    if (kind === 'lostValue' && totalCents < 0) return t('costs.parts.gainedValue');
    return t(`costs.parts.${kind}`);
  }

  function describeShare({ totalCents }: CostPart): string {
    if (totalCents <= 0 || parts.length === 1) return '';
    const percent = (100 * totalCents) / paidCents;
    return t('units.percent', { percent: percent < 0.5 ? '<1' : formatNumber(percent) });
  }

  return (
    <RowGroup>
      {parts.map((part) => (
        <View
          key={part.kind}
          accessible
          className="flex-row flex-wrap items-center justify-end gap-x-3 py-3.5"
        >
          <View className="grow flex-row items-center gap-3">
            <View
              className="h-2.5 w-2.5 rounded-full"
              style={{ backgroundColor: getPartColor(part.kind) }}
            />
            <AppText variant="rowTitle">{getLabel(part)}</AppText>
          </View>
          <View className="flex-row items-center gap-3">
            <AppText variant="caption" color="onSurfaceVariant">
              {part.totalCents === 0 ? t('costs.notDue') : describeShare(part)}
            </AppText>
            {part.totalCents === 0 ? null : (
              <AppText
                variant="rowTitle"
                color={part.totalCents < 0 ? 'success' : 'onSurface'}
                className="min-w-[68px] text-right"
              >
                {formatRoundedMoney(part.totalCents, currency)}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
