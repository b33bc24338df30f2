import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePressGuard } from '@/context/PressGuardProvider';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Editors use `close`. */
  backKind?: 'back' | 'close';
  /** Icon buttons at the right edge. */
  actions?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({ title, backKind = 'back', actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Every stack screen, and every step within one, mounts a header of its own.
  usePressGuard();
  return (
    <View className="flex-row items-center gap-3 pb-2 pt-1.5">
      <IconButton
        icon={backKind === 'close' ? 'close' : 'chevron-back'}
        label={t(`common.${backKind}`)}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="button"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        className="flex-1 text-center"
      >
        {title}
      </AppText>
      <View className="min-w-11 flex-row justify-end gap-2">{actions}</View>
    </View>
  );
}
