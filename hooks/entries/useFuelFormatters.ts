import { useTranslation } from 'react-i18next';
import { getEconomyUnit, getQuantityDisplayUnit } from '@/domain/settings/displayUnits';
import { calculateEconomy, type Consumption } from '@/domain/entries/fuelEconomy';
import {
  toDisplayQuantity,
  type DistanceUnit,
  type QuantityDisplayUnit,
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
  /** `price` is in currency units per `displayUnit`: `€0.12/kWh`. */
  formatUnitPrice: (price: number, currency: string, displayUnit: QuantityDisplayUnit) => string;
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
    formatUnitPrice: (price, currency, displayUnit) =>
      `${formatPrice(price, currency, 3, 2)}/${displayUnit}`,
  };
}
