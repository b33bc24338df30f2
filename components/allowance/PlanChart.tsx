import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { FIXED_COLORS, FONT_FAMILIES, TINTS } from '@/constants/tokens';
import { useToday } from '@/context/TodayProvider';
import type { AllowancePlan } from '@/database/views/allowancePlan';
import { getOverrunDistance } from '@/domain/contracts/overrun';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { GRADIENT_CARD_INSET } from '../common/GradientCard';
import { LegendItem } from '../common/LegendItem';
import { calculatePlanChartGeometry } from './planChartGeometry';

const PLOT_HEIGHT = 116;
const LABEL_HEIGHT = 16;
/** "Today" is omitted this close to an edge, where it would overlap the start or end label. */
const TODAY_LABEL_MARGIN = 84;

interface PlanChartProps {
  plan: AllowancePlan;
}

/** The readings against the even pace, the cap and the projection. */
export function PlanChart({ plan }: PlanChartProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatCalendarDate, formatDistance } = useFormatters();
  const width = useLayoutMetrics().contentWidth - GRADIENT_CARD_INSET;
  const { car, term, usedDistance, earnedDistance } = plan.status;
  const geometry = calculatePlanChartGeometry(plan, today, { width, height: PLOT_HEIGHT });
  const { capY, todayX, projectionPath, excessPath } = geometry;
  const projectionColor =
    getOverrunDistance(plan.status) > 0 ? FIXED_COLORS.behind : FIXED_COLORS.ahead;
  const cap = formatDistance(term.capDistance, car.unit);
  const summary = t('plan.chartSummary', {
    cap,
    used: formatDistance(usedDistance, car.unit),
    earned: formatDistance(earnedDistance, car.unit),
  });
  const height = PLOT_HEIGHT + 2 * LABEL_HEIGHT;
  const axisY = PLOT_HEIGHT + LABEL_HEIGHT - 3;
  return (
    <View accessible role="img" aria-label={summary} className="mt-2 gap-2">
      <Svg width={width} height={height} viewBox={`0 ${-LABEL_HEIGHT} ${width} ${height}`}>
        {excessPath ? <Path d={excessPath} fill={FIXED_COLORS.behind} opacity={0.35} /> : null}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={`M0 ${capY}H${width}`} stroke={TINTS.slate} strokeWidth={1} />
          <Path d={geometry.evenPacePath} stroke={TINTS.slate} strokeWidth={2} />
          {projectionPath ? (
            <Path
              d={projectionPath}
              stroke={projectionColor}
              strokeWidth={3}
              strokeDasharray="2 7"
            />
          ) : null}
          <Path d={geometry.readingsPath} stroke={FIXED_COLORS.accent} strokeWidth={3} />
        </G>
        <Circle cx={geometry.latestX} cy={geometry.latestY} r={6} fill={FIXED_COLORS.accent} />
        <G fill={FIXED_COLORS.onGradientVariant} fontFamily={FONT_FAMILIES.bold} fontSize={11}>
          <SvgText y={capY - 8}>{t('plan.capLabel', { distance: cap })}</SvgText>
          <SvgText y={axisY}>{formatCalendarDate(term.startDate, 'shortMonthYear')}</SvgText>
          {todayX > TODAY_LABEL_MARGIN && todayX < width - TODAY_LABEL_MARGIN ? (
            <SvgText x={todayX} y={axisY} textAnchor="middle">
              {t('common.today')}
            </SvgText>
          ) : null}
          <SvgText x={width} y={axisY} textAnchor="end">
            {formatCalendarDate(term.endDate, 'shortMonthYear')}
          </SvgText>
        </G>
      </Svg>
      <View className="flex-row flex-wrap gap-x-3">
        <LegendItem
          label={t('plan.readings')}
          dotColor={FIXED_COLORS.accent}
          labelColor="onGradientVariant"
        />
        <LegendItem
          label={t('plan.evenPace')}
          dotColor={TINTS.slate}
          labelColor="onGradientVariant"
        />
        {projectionPath ? (
          <LegendItem
            label={t('plan.projection')}
            dotColor={projectionColor}
            labelColor="onGradientVariant"
          />
        ) : null}
      </View>
    </View>
  );
}
