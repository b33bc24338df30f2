import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { ColorName, TintName } from '@/constants/tokens';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleLineCount?: number;
  icon?: IconName;
  tint?: TintName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  /** A figure or chip. It replaces the chevron, and wraps under the text when space is short. */
  trailing?: ReactNode;
  /** A control at the right edge. It replaces the chevron. */
  accessory?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 py-3';

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  icon,
  tint = 'slate',
  leading,
  value,
  trailing,
  accessory,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { isCompact } = useLayoutMetrics();
  const hasChevron = onPress !== undefined && trailing === undefined && accessory === undefined;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tint={tint} size={isCompact ? 36 : 42} /> : leading}
      {/* When it breaks lines, Yoga resolves a percentage `minWidth` against the grandparent. */}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className={subtitle ? 'min-w-[55%] flex-1' : 'max-w-full'}>
            <AppText variant="rowTitle" color={titleColor}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="onSurfaceVariant" numberOfLines={subtitleLineCount}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {value ? (
            <AppText variant="label" color="onSurfaceVariant" className="max-w-full">
              {value}
            </AppText>
          ) : null}
          {trailing}
        </View>
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="onSurfaceVariant" /> : accessory}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      className={`${ROW_CLASSES} active:opacity-60`}
      onPress={onPress}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}
