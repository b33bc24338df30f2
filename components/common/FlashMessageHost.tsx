import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  type MessageOptions,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { SHADOWS } from '@/constants/tokens';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

function FlashMessageCard({ message }: MessageComponentProps): ReactNode {
  const { horizontalPadding, topPadding } = useLayoutMetrics();
  const isError = message.type === 'danger';

  // The library's own timer is not cleared on unmount.
  useEffect(() => {
    const timeoutId = setTimeout(hideMessage, (message as MessageOptions).duration);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <View
      className="min-h-[52px] flex-row items-center gap-3 rounded-button border border-gradientLine bg-gradientEnd px-4 py-3"
      style={[SHADOWS.raised, { marginTop: topPadding, marginHorizontal: horizontalPadding }]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color={isError ? 'onGradientDanger' : 'accent'}
      />
      <View className="flex-1">
        <AppText variant="rowTitle" color="onGradient">
          {message.message}
        </AppText>
        {message.description ? (
          <AppText variant="caption" color="onGradientVariant">
            {message.description}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function FlashMessageHost(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position="top"
      autoHide={false}
      animated={!isMotionReduced}
      MessageComponent={FlashMessageCard}
    />
  );
}
