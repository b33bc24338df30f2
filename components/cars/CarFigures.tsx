import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/constants/tokens';
import { useToday } from '@/context/TodayProvider';
import type { CarDetail } from '@/database/views/carDetail';
import { countFullMonthsBetween } from '@/domain/calendarDate';
import { getAcquisitionDate } from '@/domain/cars/acquisitionDate';
import { calculateEconomy } from '@/domain/entries/fuelEconomy';
import { findBuyOut, findDisposal } from '@/domain/outcomes/outcome';
import { getEconomyUnit } from '@/domain/settings/displayUnits';
import { useSettings } from '@/hooks/settings/useSettings';
import { useFormatters } from '@/hooks/useFormatters';
import { FooterFigure } from '../common/FooterFigure';
import { GradientCardFooter } from '../common/GradientCardFooter';
import { RowFigure } from '../common/rows/RowFigure';

const MONTHS_PER_YEAR = 12;
const MIN_YEARS_SHOWN = 2;

interface Figure {
  label: string;
  value: string;
  unit: string;
  color?: ColorName;
}

interface CarFiguresProps {
  detail: CarDetail;
}

/** The monthly cost, latest economy and time kept. A figure that is not known is left out. */
export function CarFigures({ detail }: CarFiguresProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const settings = useSettings();
  const { formatNumber, formatRoundedMoney } = useFormatters();
  const { profile, cost, lastFill, outcomes } = detail;
  const { car } = profile;

  function getCostFigure(): Figure | null {
    const [mainCost] = cost.currencyCosts;
    if (!mainCost || mainCost.monthlyCents === null) return null;
    return {
      label: t('cars.figures.allIn'),
      value: formatRoundedMoney(mainCost.monthlyCents, mainCost.currency),
      unit: t('cars.figures.perMonth'),
      color: 'accent',
    };
  }

  function getEconomyFigure(): Figure | null {
    if (!lastFill?.consumption) return null;
    const economyUnit = getEconomyUnit(settings, car.unit, lastFill.quantityUnit);
    return {
      label: t(`cars.fuelType.${lastFill.entry.fuel ?? car.fuelType}`),
      value: formatNumber(calculateEconomy(lastFill.consumption, car.unit, economyUnit), 1),
      unit: t(`units.economy.${economyUnit}`),
    };
  }

  function getDurationFigure(): Figure | null {
    const startDate = getAcquisitionDate(profile);
    if (startDate === null) return null;
    const monthCount = countFullMonthsBetween(startDate, findDisposal(outcomes)?.date ?? today);
    if (monthCount < 1) return null;
    const yearCount = Math.floor(monthCount / MONTHS_PER_YEAR);
    const isInYears = yearCount >= MIN_YEARS_SHOWN;
    const count = isInYears ? yearCount : monthCount;
    const isOwnedThroughout = car.ownership === 'owned' && !findBuyOut(outcomes);
    return {
      label: t(isOwnedThroughout ? 'cars.figures.owned' : 'cars.figures.kept'),
      value: formatNumber(count),
      unit: t(isInYears ? 'cars.figures.years' : 'cars.figures.months', { count }),
    };
  }

  const figures = [getCostFigure(), getEconomyFigure(), getDurationFigure()].filter(
    (figure) => figure !== null,
  );
  if (figures.length === 0) return null;
  return (
    <GradientCardFooter>
      {figures.map(({ label, value, unit, color = 'onGradient' }) => (
        <FooterFigure key={label} label={label}>
          <RowFigure value={value} unit={unit} color={color} unitColor="onGradient" />
        </FooterFigure>
      ))}
    </GradientCardFooter>
  );
}
