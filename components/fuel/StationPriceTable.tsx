import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FUEL_GRADES, type FuelGrade, type FuelStation } from '@/domain/fuel/fuelStation';
import type { StationFormatters } from '@/hooks/fuel/useStationFormatters';
import { AppText } from '../common/AppText';
import { RowFigure } from '../common/rows/RowFigure';
import { RowGroup } from '../common/rows/RowGroup';

interface StationPriceTableProps {
  station: FuelStation;
  selectedGrade: FuelGrade;
  formatters: StationFormatters;
}

export function StationPriceTable({
  station,
  selectedGrade,
  formatters,
}: StationPriceTableProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {FUEL_GRADES.map((grade) => {
        const price = station.prices[grade];
        if (price === undefined) return null;
        const color = grade === selectedGrade ? 'onSurface' : 'onSurfaceVariant';
        return (
          <View
            key={grade}
            accessible
            className="flex-row flex-wrap items-center justify-between gap-x-2 py-2.5"
          >
            <AppText variant="rowTitle" color={color}>
              {t(`fuel.grades.${grade}`)}
            </AppText>
            <RowFigure value={formatters.formatFuelPrice(price)} unit="/L" color={color} />
          </View>
        );
      })}
    </RowGroup>
  );
}
