import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import type { FuelSelection } from '@/domain/fuel/fuelSelection';
import { calculateSavingCents, type StationOffer } from '@/domain/fuel/stationOffer';
import { useFormatters } from '@/hooks/useFormatters';
import { useMedianFillLitres } from '@/hooks/fuel/useFuelSelection';
import { appendUnit } from '@/utils/numberFormat';
import { AppText } from '../common/AppText';
import { GradientCardFooter } from '../common/GradientCardFooter';

const DEFAULT_FILL_LITRES = 40;

interface SavingFooterProps {
  offers: StationOffer[];
  selection: FuelSelection;
}

/** Renders nothing when the cheapest of `offers` saves nothing against their median. */
export function SavingFooter({ offers, selection }: SavingFooterProps): ReactNode {
  const { formatMoney, formatNumber } = useFormatters();
  const medianLitres = useMedianFillLitres(selection);
  const litres = Math.round(medianLitres ?? DEFAULT_FILL_LITRES);
  const savingCents = calculateSavingCents(offers, litres);
  if (medianLitres === undefined || savingCents === 0) return null;
  return (
    <GradientCardFooter>
      <AppText variant="caption" color="onGradientVariant" className="flex-1">
        <Trans
          i18nKey={medianLitres === null ? 'fuel.savingOnDefaultFill' : 'fuel.savingOnMedianFill'}
          values={{
            amount: formatMoney(savingCents, 'EUR'),
            quantity: appendUnit(formatNumber(litres), 'L'),
          }}
          components={{ amount: <AppText variant="label" color="onGradient" /> }}
        />
      </AppText>
    </GradientCardFooter>
  );
}
