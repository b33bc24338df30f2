import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { toCalendarDate } from '@/domain/calendarDate';
import type { FuelStation, Position } from '@/domain/fuel/fuelStation';
import { getOpeningStatus, type OpeningStatus } from '@/domain/fuel/openingHours';
import { getProvinceName } from '@/domain/fuel/provinces';
import { getProvinceWeekTime } from '@/domain/fuel/provinceTime';
import type { SearchArea } from '@/domain/fuel/searchArea';
import type { StationOffer } from '@/domain/fuel/stationOffer';
import { convertDistance } from '@/domain/units';
import { formatAddress, formatBrand } from '@/utils/fuel/stationText';
import { appendUnit } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';
import { useCurrentTime } from '../useCurrentTime';
import { useFormatters } from '../useFormatters';
import type { FuelPrices } from './useFuelPrices';
import { useSettings } from '../settings/useSettings';

const MIN_DISTANCE_WITHOUT_DECIMAL = 100;

export interface StationFormatters {
  formatStationName: (station: FuelStation) => string;
  formatFuelPrice: (price: number) => string;
  formatStationDistance: (distanceKm: number) => string;
  /** The town and the distance, or else the address, which tells a brand's stations apart. */
  describeLocation: (offer: StationOffer) => string;
  /** `areas` gives `Within 10 km`; `cheapestInArea` gives `Cheapest within 10 km`. */
  describeArea: (area: SearchArea, template?: 'areas' | 'cheapestInArea') => string;
  describeUpdateTime: (prices: FuelPrices) => string;
  getCurrentStatus: (station: FuelStation) => OpeningStatus;
}

export function useStationFormatters(
  provinceId: string,
  position: Position | null,
): StationFormatters {
  const { t } = useTranslation();
  const { unit } = useSettings();
  const today = useToday();
  const formatters = useFormatters();
  const weekTime = getProvinceWeekTime(provinceId, useCurrentTime());

  function formatStationDistance(distanceKm: number): string {
    const distance = convertDistance(distanceKm, 'km', unit);
    if (position?.isApproximate || distance >= MIN_DISTANCE_WITHOUT_DECIMAL) {
      return formatters.formatDistance(Math.max(distance, 1), unit);
    }
    return appendUnit(formatters.formatNumber(distance, 1), unit);
  }

  function getAreaName(area: SearchArea): string {
    if (area.kind === 'province') return getProvinceName(provinceId);
    if (area.kind === 'town') return area.town;
    return formatters.formatDistance(convertDistance(area.radiusKm, 'km', unit), unit);
  }

  function describeUpdateTime({ fetchedAt, isLive }: FuelPrices): string {
    const time = formatters.formatTime(fetchedAt);
    if (isLive) return t('fuel.updatedAt', { time });
    const date = toCalendarDate(fetchedAt);
    if (date === today) return t('fuel.asOf', { time });
    return t('fuel.asOfDate', { date: formatters.formatCalendarDate(date), time });
  }

  return {
    formatStationDistance,
    describeUpdateTime,
    formatStationName: (station) => formatBrand(station.brand) ?? t('fuel.unbranded'),
    formatFuelPrice: (price) => formatters.formatPrice(price, 'EUR', 3),
    describeLocation: ({ station, distanceKm }) =>
      joinDetails(
        station.town,
        distanceKm === null ? formatAddress(station.address) : formatStationDistance(distanceKm),
      ),
    describeArea: (area, template = 'areas') =>
      t(`fuel.${template}.${area.kind}`, { name: getAreaName(area) }),
    getCurrentStatus: (station) => getOpeningStatus(station.openingHours, weekTime),
  };
}
