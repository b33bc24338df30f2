import { useTranslation } from 'react-i18next';
import { getEconomyUnit, getQuantityDisplayUnit } from '@/domain/settings/displayUnits';
import { calculateEconomy, type Consumption } from '@/domain/entries/fuelEconomy';
import {
  toDisplayQuantity,
  toStoredQuantity,
  type DistanceUnit,
  type QuantityUnit,
} from '@/domain/units';
import { appendUnit } from '@/utils/numberFormat';
import { useFormatters } from '../useFormatters';
import { useSettings } from '../settings/useSettings';

interface FuelFormatters {
  formatQuantity: (quantity: number, quantityUnit: QuantityUnit) => string;
  formatEconomy: (
    consumption: Consumption,
    distanceUnit: DistanceUnit,
    quantityUnit: QuantityUnit,
  ) => string;
  /** `€0.12/kWh`. */
  formatKwhPrice: (unitPrice: number, currency: string) => string;
  /** `€1.389 per litre`. `unitPrice` is in currency units per `quantityUnit`. */
  describeUnitPrice: (unitPrice: number, currency: string, quantityUnit: QuantityUnit) => string;
}

/** Returns formatters that convert stored litres and kWh to the units chosen in Settings. */
export function useFuelFormatters(): FuelFormatters {
  const { t } = useTranslation();
  const settings = useSettings();
  const { formatNumber, formatPrice } = useFormatters();
  return {
    formatQuantity(quantity, quantityUnit) {
      const displayUnit = getQuantityDisplayUnit(settings, quantityUnit);
      return appendUnit(formatNumber(toDisplayQuantity(quantity, displayUnit), 1), displayUnit);
    },
    formatEconomy(consumption, distanceUnit, quantityUnit) {
      const economyUnit = getEconomyUnit(settings, distanceUnit, quantityUnit);
      const economy = calculateEconomy(consumption, distanceUnit, economyUnit);
      return appendUnit(formatNumber(economy, 1), t(`units.economy.${economyUnit}`));
    },
    formatKwhPrice: (unitPrice, currency) => `${formatPrice(unitPrice, currency, 3, 2)}/kWh`,
    describeUnitPrice(unitPrice, currency, quantityUnit) {
      const displayUnit = getQuantityDisplayUnit(settings, quantityUnit);
      const price = formatPrice(unitPrice * toStoredQuantity(1, displayUnit), currency, 3);
      return t(`entries.unitPrice.${displayUnit}`, { price });
    },
  };
}
