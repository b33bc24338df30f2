import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { IconName } from '@/constants/icons';
import type { ColorName, TintName } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

const PUMP_BODY_PATH =
  'M6 2.5h7A2.5 2.5 0 0 1 15.5 5v14.5h.5a1 1 0 0 1 0 2H3a1 1 0 0 1 0-2h.5V5A2.5 2.5 0 0 1 6 2.5Zm.3 2.8v4.9h6.4V5.3Z';
const PUMP_HOSE_PATH = 'M15.5 13h.8a1.3 1.3 0 0 1 1.3 1.3v2.3a1.7 1.7 0 0 0 3.4 0V8.6l-2.8-2.8';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName | TintName;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'onSurface' }: IconProps): ReactNode {
  const colorValue = useColors()[color];
  if (name !== 'fuel-pump')
    return <Ionicons aria-hidden name={name} size={size} color={colorValue} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={PUMP_BODY_PATH} fill={colorValue} fillRule="evenodd" />
      <Path
        d={PUMP_HOSE_PATH}
        fill="none"
        stroke={colorValue}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
