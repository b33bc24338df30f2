import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { Pill } from '@/components/common/Pill';
import { SectionTitle } from '@/components/common/SectionTitle';
import {
  getCarAppearance,
  type BodyStyle,
  type CarPicture,
  type Paint,
} from '@/domain/cars/carPicture';
import type { AttachmentPickerControls } from '@/hooks/documents/useAttachmentPicker';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { joinDetails } from '@/utils/text';
import { CarImage } from '../CarImage';
import { BodyStyleSelector } from './BodyStyleSelector';
import { PaintSelector } from './PaintSelector';

const PREVIEW_WIDTH = 264;
/** Keeps the first paints in view on a small phone. */
const COMPACT_PREVIEW_WIDTH = 150;

interface PictureSheetProps {
  picture: CarPicture;
  photoPicker: AttachmentPickerControls;
  onBodyStyleChange: (bodyStyle: BodyStyle) => void;
  onPaintChange: (paint: Paint | null) => void;
  onRemovePhoto: () => void;
  onClose: () => void;
}

export function PictureSheet({
  picture,
  photoPicker,
  onBodyStyleChange,
  onPaintChange,
  onRemovePhoto,
  onClose,
}: PictureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayoutMetrics();
  const { paint, photoPath } = picture;
  const pickLabel = t(photoPath ? 'picture.changePhoto' : 'picture.usePhoto');
  return (
    <BottomSheet title={t('picture.title')} onClose={onClose}>
      <BottomSheetScrollView>
        <View className="gap-2 pb-2">
          <View className="items-center">
            <CarImage picture={picture} width={isCompact ? COMPACT_PREVIEW_WIDTH : PREVIEW_WIDTH} />
          </View>
          <View className="flex-row flex-wrap justify-center gap-x-2">
            <Pill
              icon="camera-outline"
              label={photoPicker.isPicking ? t('attachments.adding') : pickLabel}
              onPress={photoPicker.chooseSource}
            />
            {photoPath ? (
              <Pill icon="trash-outline" label={t('picture.removePhoto')} onPress={onRemovePhoto} />
            ) : null}
          </View>
          {photoPath ? null : (
            <>
              <SectionTitle title={t('picture.bodyStyle')} />
              <BodyStyleSelector {...getCarAppearance(picture)} onChange={onBodyStyleChange} />
            </>
          )}
          <SectionTitle
            title={joinDetails(t('picture.paint'), paint && t(`picture.paints.${paint}`))}
          />
          <PaintSelector value={paint} onChange={onPaintChange} />
        </View>
      </BottomSheetScrollView>
      <ActionButton label={t('common.done')} onPress={onClose} />
    </BottomSheet>
  );
}
