import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tint'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The label also toggles the switch, so that the touch target is large. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <View className="flex-row items-center">
      <Pressable
        accessible={false}
        className="flex-1 pr-3 active:opacity-60"
        onPress={() => onChange(!isOn)}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <Switch
        accessibilityLabel={rowProps.title}
        value={isOn}
        trackColor={{ false: colors.borderStrong, true: colors.primary }}
        thumbColor={isOn ? colors.onPrimary : colors.onGradient}
        className="self-center"
        onValueChange={onChange}
      />
    </View>
  );
}
