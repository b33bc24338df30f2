import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { FIXED_COLORS } from '@/constants/tokens';
import { useAppServices } from '@/context/AppContextProvider';
import { usePressGuard } from '@/context/PressGuardProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { AppText } from '../AppText';
import { GradientCard } from '../GradientCard';
import { Icon } from '../Icon';

interface DialogFrameProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  isDestructive: boolean;
  onCancel: () => void;
}

export function DialogFrame({
  icon,
  title,
  isDestructive,
  onCancel,
  children,
}: DialogFrameProps): ReactNode {
  const { systemEvents } = useAppServices();
  const { topPadding, bottomPadding, isCompact } = useLayoutMetrics();
  useEffect(() => systemEvents.subscribeToBackPress(onCancel), [onCancel, systemEvents]);
  useAnnouncement(title);
  usePressGuard();

  return (
    <View
      role="alertdialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      className="absolute inset-0 bg-scrim"
      style={{ paddingTop: topPadding }}
      onAccessibilityEscape={onCancel}
    >
      <ScrollView contentContainerClassName="grow">
        <View
          className={`grow items-center justify-center pt-3 ${isCompact ? 'px-3' : 'px-7'}`}
          style={{ paddingBottom: bottomPadding }}
        >
          <GradientCard
            className="w-full max-w-[400px] gap-2.5"
            style={{ borderColor: FIXED_COLORS.gradientLine }}
          >
            <View className="my-1 h-14 w-14 items-center justify-center self-center rounded-full border border-gradientLine bg-gradientEnd">
              <Icon name={icon} size={24} color={isDestructive ? 'onGradientDanger' : 'accent'} />
            </View>
            <AppText role="heading" variant="title" color="onGradient" className="text-center">
              {title}
            </AppText>
            {children}
          </GradientCard>
        </View>
      </ScrollView>
    </View>
  );
}
