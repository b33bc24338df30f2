import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TintedIcon } from '@/constants/icons';
import { TINT_BACKGROUND_ALPHA, TINTS } from '@/constants/tokens';
import { Icon } from '../common/Icon';
import { StoredImage } from './StoredImage';

interface ThumbnailProps extends TintedIcon {
  imagePath?: string;
}

/** A drawn page, covered by the image once it has loaded. */
export function Thumbnail({ icon, tint, imagePath }: ThumbnailProps): ReactNode {
  const lineStyle = { backgroundColor: TINTS[tint] };
  return (
    <View
      aria-hidden
      className="h-[58px] w-12 items-center justify-center gap-1 overflow-hidden rounded-xl"
      style={{ backgroundColor: TINTS[tint] + TINT_BACKGROUND_ALPHA }}
    >
      <Icon name={icon} color={tint} />
      <View className="h-[3px] w-6 rounded-full opacity-40" style={lineStyle} />
      <View className="h-[3px] w-4 rounded-full opacity-40" style={lineStyle} />
      {imagePath ? <StoredImage path={imagePath} /> : null}
    </View>
  );
}
