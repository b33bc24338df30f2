import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { STATUS_TONES, type StatusTone } from './statusTones';

interface NoticeBannerProps {
  message: string;
  tone?: StatusTone;
  icon?: IconName;
}

export function NoticeBanner({
  message,
  tone = 'neutral',
  icon = 'information-circle',
}: NoticeBannerProps): ReactNode {
  const { background, color } = STATUS_TONES[tone];
  return (
    <View
      aria-live="polite"
      className={`flex-row items-center gap-2 rounded-field px-3.5 py-2.5 ${background}`}
    >
      <InlineIcon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
