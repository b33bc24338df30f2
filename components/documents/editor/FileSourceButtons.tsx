import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { ATTACHMENT_SOURCES, type AttachmentSource } from '@/hooks/documents/useAttachmentPicker';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { ActionButton } from '../../common/ActionButton';

const SOURCE_ICONS: Record<AttachmentSource, IconName> = {
  camera: 'camera',
  photos: 'images',
  files: 'folder',
};

interface FileSourceButtonsProps {
  onPick: (source: AttachmentSource) => void;
}

export function FileSourceButtons({ onPick }: FileSourceButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayoutMetrics();
  return (
    <View className="flex-row flex-wrap gap-2">
      {ATTACHMENT_SOURCES.map((source) => (
        <ActionButton
          key={source}
          size="small"
          variant={source === 'camera' ? 'accent' : 'muted'}
          icon={isCompact ? undefined : SOURCE_ICONS[source]}
          label={t(`attachments.sources.${source}`)}
          className="grow"
          onPress={() => onPick(source)}
        />
      ))}
    </View>
  );
}
