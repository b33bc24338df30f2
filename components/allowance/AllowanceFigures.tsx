import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '@/constants/tokens';
import type { AllowanceStatus } from '@/domain/allowanceStatus';
import { isEarlyEstimate } from '@/domain/overrun';
import { calculateAllowedDistance } from '@/domain/pace';
import type { DistanceUnit } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../common/AppText';
import { GradientCardFooter } from '../common/GradientCardFooter';
import { RowFigure } from '../common/RowFigure';

interface DistanceFigureProps {
  label: string;
  /** Null when it is too early to tell. */
  distance: number | null;
  unit: DistanceUnit;
  color?: ColorName;
}

function DistanceFigure({
  label,
  distance,
  unit,
  color = 'onGradient',
}: DistanceFigureProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View accessible>
      <AppText variant="overline" color="onGradientVariant" style={{ letterSpacing: 0.6 }}>
        {label}
      </AppText>
      {distance === null ? (
        <AppText variant="label" color={color} className="py-1">
          {t('allowance.tooEarly')}
        </AppText>
      ) : (
        <RowFigure value={formatNumber(distance)} unit={unit} color={color} unitColor={color} />
      )}
    </View>
  );
}

interface AllowanceFiguresProps {
  status: AllowanceStatus;
}

export function AllowanceFigures({ status }: AllowanceFiguresProps): ReactNode {
  const { t } = useTranslation();
  const {
    car: { unit },
    term,
    phase,
    renewsMonthly,
    usedDistance,
    projectedDistance,
  } = status;
  const isEstimateEarly = projectedDistance !== null && isEarlyEstimate(status);
  return (
    <GradientCardFooter>
      <DistanceFigure label={t('allowance.used')} distance={usedDistance} unit={unit} />
      {phase === 'ended' ? null : (
        <DistanceFigure
          label={t('allowance.perDayLeft')}
          distance={calculateAllowedDistance(status, 1)}
          unit={unit}
          color="accent"
        />
      )}
      {renewsMonthly || phase === 'ended' ? (
        <DistanceFigure label={t('allowance.cap')} distance={term.capDistance} unit={unit} />
      ) : (
        <DistanceFigure
          label={t(isEstimateEarly ? 'allowance.earlyEstimate' : 'allowance.projected')}
          distance={projectedDistance}
          unit={unit}
        />
      )}
    </GradientCardFooter>
  );
}
