import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tint'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that its touch target is large. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const toggle = (
    <View
      className={`h-[30px] w-[50px] justify-center rounded-full px-[3px] ${isOn ? 'items-end bg-primary' : 'items-start bg-borderStrong'}`}
    >
      <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-onPrimary' : 'bg-surface'}`} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessory={toggle}
      onPress={() => onChange(!isOn)}
    />
  );
}
