import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import type { SaveQuestion } from '@/context/DialogProvider';
import { useToday } from '@/context/TodayProvider';
import { selectFillNeighbours } from '@/database/views/fillNeighbours';
import type { Car } from '@/domain/cars/car';
import type { Entry } from '@/domain/entries/entry';
import { findFillAnomaly } from '@/domain/entries/fillAnomaly';
import { findFillGap } from '@/domain/entries/fillGap';
import { useFormatters } from '../useFormatters';
import { useFuelFormatters } from './useFuelFormatters';

/** An edit that changes none of these is not asked about again. */
const CHECKED_FIELDS = [
  'carId',
  'fuel',
  'amountCents',
  'currency',
  'quantity',
  'odometer',
  'fullTank',
  'missedPreviousFill',
] as const;

type FillQuestion = SaveQuestion<'missedFill' | 'confirm'>;
type CreateFillQuestion = (
  draft: Omit<Entry, 'id'>,
  car: Car,
  hasOdometerQuestion: boolean,
) => FillQuestion | null;

/** The returned function asks about an unusual unit price, economy or distance since the last fill. */
export function useFillQuestion(storedEntry: Entry | null): CreateFillQuestion {
  const { t } = useTranslation();
  const today = useToday();
  const { database } = useAppContext();
  const { formatDistance } = useFormatters();
  const { describeUnitPrice, formatEconomy } = useFuelFormatters();

  return (draft, car, hasOdometerQuestion) => {
    const { carId, date, fuel, quantityUnit, currency } = draft;
    if (!fuel || !quantityUnit) return null;
    if (storedEntry && CHECKED_FIELDS.every((field) => draft[field] === storedEntry[field])) {
      return null;
    }
    const neighbours = selectFillNeighbours(
      database,
      { id: storedEntry?.id, carId, fuel, date },
      today,
    );
    const anomaly = findFillAnomaly(draft, neighbours, car.fuelType);
    const checksGap = !hasOdometerQuestion && draft.odometer !== storedEntry?.odometer;
    const gapDistance = checksGap ? findFillGap(draft, neighbours.earlierFills, car.unit) : null;
    if (!anomaly && !gapDistance) return null;

    const { unitPrice, consumptionRate } = anomaly ?? {};
    const formatRate = (quantity: number): string =>
      formatEconomy({ quantity, distance: 1 }, car.unit, quantityUnit);
    const sentences = [
      gapDistance &&
        t(`entries.anomaly.gap.${quantityUnit}`, {
          distance: formatDistance(gapDistance, car.unit),
        }),
      unitPrice &&
        t('entries.anomaly.price', {
          value: describeUnitPrice(unitPrice.value, currency, quantityUnit),
          median: describeUnitPrice(unitPrice.median, currency, quantityUnit),
        }),
      consumptionRate &&
        t('entries.anomaly.economy', {
          value: formatRate(consumptionRate.value),
          median: formatRate(consumptionRate.median),
        }),
    ];
    const actions: FillQuestion['actions'] = [
      { value: 'confirm', label: t('entries.anomaly.confirm') },
    ];
    if (consumptionRate || gapDistance) {
      actions.unshift({ value: 'missedFill', label: t(`entries.anomaly.missed.${quantityUnit}`) });
    }
    return {
      icon: fuel === 'electric' ? 'flash' : 'fuel-pump',
      title: t(`entries.anomaly.title.${quantityUnit}`),
      message: sentences.filter(Boolean).join(' '),
      actions,
      cancelLabel: t('common.keepEditing'),
    };
  };
}
