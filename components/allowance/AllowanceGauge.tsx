import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { FIXED_COLORS, TINTS } from '@/constants/tokens';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { countTermMonths } from '@/domain/contracts/termCalendar';
import { useEntranceProgress } from '@/hooks/useEntranceProgress';
import {
  buildArcPath,
  buildTickPath,
  getArcLength,
  getGaugeRatios,
  listTickRatios,
} from './gaugeGeometry';

const SWEEP_DURATION_MS = 700;
const MARKER_OVERHANG = 4;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface GaugeArcProps {
  radius: number;
  ratio: number;
  color: string;
  /** Ends the arc flush with the marker. */
  hasFlatEnd?: boolean;
}

function GaugeArc({ radius, ratio, color, hasFlatEnd }: GaugeArcProps): ReactNode {
  const arcLength = getArcLength(radius);
  const progress = useEntranceProgress(SWEEP_DURATION_MS);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength * (1 - ratio * progress.get()),
  }));
  if (ratio === 0) return null;
  return (
    <AnimatedPath
      d={buildArcPath(radius)}
      stroke={color}
      strokeLinecap={hasFlatEnd ? 'butt' : 'round'}
      strokeDasharray={[arcLength, arcLength * 2]}
      animatedProps={animatedProps}
    />
  );
}

interface AllowanceGaugeProps extends PropsWithChildren {
  status: AllowanceStatus;
  width: number;
  strokeWidth: number;
  hasMonthTicks?: boolean;
}

/** A 240° arc for the whole cap, with a marker at the earned distance. Children are centred in it. */
export function AllowanceGauge({
  status,
  width,
  strokeWidth,
  hasMonthTicks = false,
  children,
}: AllowanceGaugeProps): ReactNode {
  const { earnedRatio, lowerRatio, upperRatio, balanceColor } = getGaugeRatios(status);
  const markerHalfLength = strokeWidth / 2 + MARKER_OVERHANG;
  const radius = width / 2 - markerHalfLength - 2;
  const height = width / 2 + radius / 2 + markerHalfLength;
  const tickRadius = radius - markerHalfLength - 4;
  const monthCount = countTermMonths(status.term);
  return (
    <View style={{ width, height }}>
      <Svg
        aria-hidden
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-width / 2} ${width} ${height}`}
      >
        <G fill="none" strokeLinecap="round" strokeWidth={strokeWidth}>
          <Path d={buildArcPath(radius)} stroke={FIXED_COLORS.gradientLine} />
          <GaugeArc
            radius={radius}
            ratio={upperRatio > lowerRatio ? upperRatio : 0}
            color={FIXED_COLORS[balanceColor]}
            hasFlatEnd={balanceColor === 'ahead'}
          />
          <GaugeArc radius={radius} ratio={lowerRatio} color={FIXED_COLORS.accent} />
          <Path
            d={buildTickPath([earnedRatio], radius - markerHalfLength, radius + markerHalfLength)}
            stroke={FIXED_COLORS.onGradient}
            strokeWidth={3}
          />
          {hasMonthTicks ? (
            <G strokeWidth={2}>
              <Path
                d={buildTickPath(listTickRatios(monthCount, 1), tickRadius - 4, tickRadius)}
                stroke={FIXED_COLORS.gradientLine}
              />
              <Path
                d={buildTickPath(listTickRatios(monthCount, 12), tickRadius - 8, tickRadius)}
                stroke={TINTS.slate}
              />
            </G>
          ) : null}
        </G>
      </Svg>
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ paddingTop: width - height, paddingHorizontal: markerHalfLength * 2 }}
      >
        {children}
      </View>
    </View>
  );
}
