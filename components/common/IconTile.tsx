import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TintedIcon } from '@/constants/icons';
import { TINT_BACKGROUND_ALPHA, TINTS } from '@/constants/tokens';
import { Icon } from './Icon';

interface IconTileProps extends TintedIcon {
  size?: number;
}

export function IconTile({ icon, tint, size = 44 }: IconTileProps): ReactNode {
  const backgroundColor = TINTS[tint] + TINT_BACKGROUND_ALPHA;
  // The slate tint is too dim on a dark surface.
  const iconColor = tint === 'slate' ? 'onSurfaceVariant' : tint;
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.35, backgroundColor }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={iconColor} />
    </View>
  );
}
