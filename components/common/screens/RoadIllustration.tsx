import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { IconName } from '@/constants/icons';
import { useColors } from '@/hooks/useColors';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { Icon } from '../Icon';

const HEIGHT = 180;
const COMPACT_SCALE = 0.65;

const FAR_HILLS_PATH =
  'M0 128Q50 104 100 124T180 114Q205 108 240 136H320Q360 104 385 106T450 126Q500 140 560 112V180H0Z';
const NEAR_HILLS_PATH = 'M0 146Q70 160 140 148T280 142T430 140T560 150V180H0Z';
const ROAD_PATH = 'M259 136H301L356 180H204Z';

interface RoadIllustrationProps {
  /** Drawn in front of the sun. */
  icon: IconName;
}

/** The drawing is cropped at the sides and not stretched, so the icon stays on the sun. */
export function RoadIllustration({ icon }: RoadIllustrationProps): ReactNode {
  const colors = useColors();
  const scale = useLayoutMetrics().isCompact ? COMPACT_SCALE : 1;
  const isCar = icon === 'car-sport';
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-b-button"
      style={{ height: HEIGHT * scale }}
    >
      <View className="items-center" style={{ transform: [{ scale }] }}>
        <Svg width={560} height={HEIGHT}>
          <Circle cx={280} cy={96} r={84} fill={colors.accent} opacity={0.14} />
          <Circle cx={280} cy={96} r={60} fill={colors.accent} />
          <Path d={FAR_HILLS_PATH} fill={colors.border} />
          <Path d={NEAR_HILLS_PATH} fill={colors.borderStrong} />
          <Path d={ROAD_PATH} fill={colors.gradientEnd} />
          <Path
            d="M280 150v7m0 10v10"
            stroke={colors.accent}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
        <View className={`absolute ${isCar ? 'top-[68px]' : 'top-[62px]'}`}>
          <Icon name={icon} size={isCar ? 90 : 58} color="onAccent" />
        </View>
      </View>
    </View>
  );
}
