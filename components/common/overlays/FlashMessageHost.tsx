import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  type MessageOptions,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { SHADOWS } from '@/constants/tokens';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const CARD_CLASSES =
  'min-h-[52px] flex-row items-center gap-2.5 rounded-card border border-gradientLine bg-gradientEnd py-3 pl-4 pr-5';

const styles = StyleSheet.create({ success: { alignSelf: 'center', pointerEvents: 'none' } });

/** A success lets touches through to the header. An error stays longer, and a press dismisses it. */
function FlashMessageCard({ message }: MessageComponentProps): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, topPadding } = useLayoutMetrics();
  const frameStyle = [SHADOWS.raised, { marginTop: topPadding + 2, maxWidth: contentWidth }];

  // The library starts its own timer when its animation ends, which can be after an unmount.
  useEffect(() => {
    const timeoutId = setTimeout(hideMessage, (message as MessageOptions).duration);
    return () => clearTimeout(timeoutId);
  }, [message]);

  if (message.type === 'success') {
    return (
      <View className={CARD_CLASSES} style={[frameStyle, styles.success]}>
        <Icon name="checkmark-circle" size={22} color="accent" />
        <AppText variant="rowTitle" color="onGradient" className="shrink">
          {message.message}
        </AppText>
      </View>
    );
  }
  if (message.type === 'info') {
    const openLink = (): void => {
      hideMessage();
      (message as MessageOptions).onPress?.();
    };
    return (
      <View className={`${CARD_CLASSES} w-full self-center`} style={frameStyle}>
        <Icon name="information-circle" size={22} color="accent" />
        <Pressable
          role="button"
          className="min-h-11 flex-1 justify-center active:opacity-70"
          onPress={openLink}
        >
          <AppText variant="rowTitle" color="onGradient">
            {message.message}
          </AppText>
          <AppText variant="label" color="accent">
            {message.description}
          </AppText>
        </Pressable>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          className="-mr-3 h-11 w-11 items-center justify-center active:opacity-70"
          onPress={() => hideMessage()}
        >
          <Icon name="close" color="onGradientVariant" />
        </Pressable>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      className={`${CARD_CLASSES} w-full self-center`}
      style={frameStyle}
      onPress={() => hideMessage()}
    >
      {message.type === 'danger' ? (
        <Icon name="alert-circle" size={22} color="onGradientDanger" />
      ) : (
        <Icon name="time" size={22} color="accent" />
      )}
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
    </Pressable>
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
