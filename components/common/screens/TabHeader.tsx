import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';

interface TabHeaderProps {
  overline: string;
  title: string;
  /** True when the header is drawn on the gold band. */
  isOnBand?: boolean;
  actions?: ReactNode;
}

/** The header of a tab screen. */
export function TabHeader({
  overline,
  title,
  isOnBand = false,
  actions,
}: TabHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 py-2 pl-1">
      <View className="flex-1">
        <AppText
          variant="overline"
          color={isOnBand ? 'onHeaderVariant' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.5}
        >
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant="screenTitle"
          color={isOnBand ? 'onHeader' : 'onSurface'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}
