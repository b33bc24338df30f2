import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Attachment } from '@/domain/documents/attachment';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { StoredImage } from '../StoredImage';

interface FileTileProps {
  file: Attachment;
  /** Starts at 1. */
  position: number;
  onRemove: () => void;
}

export function FileTile({ file, position, onRemove }: FileTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="h-[136px] items-center justify-center overflow-hidden rounded-button bg-border">
      {file.mime === 'image/jpeg' ? (
        <StoredImage path={file.path} />
      ) : (
        <View className="w-full items-center gap-2 px-2">
          <View
            className="h-[62px] w-12 gap-1.5 rounded-lg bg-surface p-2"
            style={{ transform: [{ rotate: '-3deg' }] }}
          >
            <AppText variant="overline" allowFontScaling={false}>
              {t('documents.pdfCount', { count: 1 })}
            </AppText>
            <View className="h-1 rounded-full bg-borderStrong" />
            <View className="h-1 w-3/5 rounded-full bg-borderStrong" />
          </View>
          <AppText
            variant="smallLabel"
            numberOfLines={3}
            maxFontSizeMultiplier={1.2}
            className="w-full text-center"
          >
            {file.name ?? t('documentEditor.unnamedFile', { position })}
          </AppText>
        </View>
      )}
      <Pressable
        role="button"
        aria-label={t('documentEditor.removeFile', { position })}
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
