import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../common/AppText';

interface CardPillProps {
  label: string;
  /** Set on a radio, and absent on a button. */
  isSelected?: boolean;
  onPress: () => void;
}

/** A pill on the amount card. Negative margins give it a 44-point touch target. */
export function CardPill({ label, isSelected, onPress }: CardPillProps): ReactNode {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      className="-my-1 min-h-11 min-w-11 shrink justify-center active:opacity-70"
      onPress={onPress}
    >
      <View
        className={`min-h-9 items-center justify-center rounded-[18px] px-3 py-1 ${isSelected ? 'bg-accent' : 'bg-gradientLine'}`}
      >
        <AppText variant="chip" color={isSelected ? 'onAccent' : 'onGradient'}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
