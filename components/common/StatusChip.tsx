import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { STATUS_TONES, type StatusTone } from './statusTones';

interface StatusChipProps {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
}

export function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps): ReactNode {
  const { background, color } = STATUS_TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-[14px] px-2.5 py-[5px] ${background}`}
    >
      {icon ? <InlineIcon name={icon} size={14} color={color} /> : null}
      <AppText variant="chip" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
