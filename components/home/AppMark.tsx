import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { FIXED_COLORS } from '@/constants/tokens';
import { buildArcPath, buildTickPath, getArcLength } from '../allowance/gaugeGeometry';
import { GradientCard } from '../common/GradientCard';

const RADIUS = 35;
const USED_RATIO = 0.5;
const EARNED_RATIO = 0.76;
const ARC_PATH = buildArcPath(RADIUS);
const ARC_LENGTH = getArcLength(RADIUS);

/** The app icon. */
export function AppMark(): ReactNode {
  return (
    <GradientCard aria-hidden>
      <Svg width={88} height={88} viewBox="-44 -50 88 88">
        <G fill="none" strokeLinecap="round" strokeWidth={12}>
          <Path d={ARC_PATH} stroke={FIXED_COLORS.gradientLine} />
          <Path
            d={ARC_PATH}
            stroke={FIXED_COLORS.ahead}
            strokeDasharray={[ARC_LENGTH * EARNED_RATIO, ARC_LENGTH]}
            strokeLinecap="butt"
          />
          <Path
            d={ARC_PATH}
            stroke={FIXED_COLORS.accent}
            strokeDasharray={[ARC_LENGTH * USED_RATIO, ARC_LENGTH]}
          />
          <Path
            d={buildTickPath([EARNED_RATIO], RADIUS - 10, RADIUS + 10)}
            stroke={FIXED_COLORS.onGradient}
            strokeWidth={3}
          />
        </G>
      </Svg>
    </GradientCard>
  );
}
