import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Attachment } from '@/domain/documents/attachment';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { StoredImage } from '../StoredImage';

interface FileTileProps {
  file: Attachment;
  removeLabel: string;
  onRemove: () => void;
}

export function FileTile({ file, removeLabel, onRemove }: FileTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="h-[136px] items-center justify-center overflow-hidden rounded-button bg-border">
      {file.mime === 'image/jpeg' ? (
        <StoredImage path={file.path} />
      ) : (
        <View
          className="h-[92px] w-[68px] gap-1.5 rounded-lg bg-surface p-2.5"
          style={{ transform: [{ rotate: '-3deg' }] }}
        >
          <AppText variant="overline" allowFontScaling={false}>
            {t('documents.pdfCount', { count: 1 })}
          </AppText>
          <View className="h-[5px] rounded-full bg-borderStrong" />
          <View className="h-[5px] w-4/5 rounded-full bg-borderStrong" />
          <View className="h-[5px] rounded-full bg-borderStrong" />
          <View className="h-[5px] w-3/5 rounded-full bg-borderStrong" />
        </View>
      )}
      <Pressable
        role="button"
        aria-label={removeLabel}
        className="absolute right-0 top-0 h-11 w-11 items-end p-2 active:opacity-70"
        onPress={onRemove}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full border border-gradientLine bg-gradientStart">
          <Icon name="close" size={15} color="onGradient" />
        </View>
      </Pressable>
    </View>
  );
}
