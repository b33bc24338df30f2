import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/constants/tokens';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { isEarlyEstimate } from '@/domain/contracts/overrun';
import { calculateAllowedDistance } from '@/domain/contracts/pace';
import type { DistanceUnit } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { AppText } from '../common/AppText';
import { FooterFigure } from '../common/FooterFigure';
import { GradientCardFooter } from '../common/GradientCardFooter';
import { RowFigure } from '../common/rows/RowFigure';

/** Three figures of up to five digits fit side by side from this content width, in points. */
const MIN_COLUMNS_WIDTH = 335;
const MAX_COLUMN_DISTANCE = 99_999;

interface DistanceFigureProps {
  label: string;
  /** Null when it is too early to tell. */
  distance: number | null;
  unit: DistanceUnit;
  color?: ColorName;
  isRow: boolean;
}

function DistanceFigure({
  label,
  distance,
  unit,
  color = 'onGradient',
  isRow,
}: DistanceFigureProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <FooterFigure label={label} isRow={isRow}>
      {distance === null ? (
        <AppText variant="label" color={color} className="tracking-[0px]">
          {t('allowance.tooEarly')}
        </AppText>
      ) : (
        <RowFigure value={formatNumber(distance)} unit={unit} color={color} unitColor={color} />
      )}
    </FooterFigure>
  );
}

interface AllowanceFiguresProps {
  status: AllowanceStatus;
}

export function AllowanceFigures({ status }: AllowanceFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { contentWidth } = useLayoutMetrics();
  const { car, term, phase, renewsMonthly, usedDistance, projectedDistance } = status;
  const isEstimateEarly = projectedDistance !== null && isEarlyEstimate(status);
  const isCapShown = renewsMonthly || phase === 'ended';
  const finalDistance = isCapShown ? term.capDistance : projectedDistance;
  const projectionKey = isEstimateEarly ? 'allowance.earlyEstimate' : 'allowance.projected';
  const isNarrow = contentWidth < MIN_COLUMNS_WIDTH;
  const isRow = isNarrow || (finalDistance ?? 0) > MAX_COLUMN_DISTANCE;
  const figureProps = { unit: car.unit, isRow };
  return (
    <GradientCardFooter>
      <DistanceFigure label={t('allowance.used')} distance={usedDistance} {...figureProps} />
      {phase === 'ended' ? null : (
        <DistanceFigure
          label={t('allowance.perDayLeft')}
          distance={calculateAllowedDistance(status, 1)}
          color="accent"
          {...figureProps}
        />
      )}
      <DistanceFigure
        label={t(isCapShown ? 'allowance.cap' : projectionKey)}
        distance={finalDistance}
        {...figureProps}
      />
    </GradientCardFooter>
  );
}
