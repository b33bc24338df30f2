import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import type { CarForm } from '@/hooks/cars/useCarForm';
import { useAttachmentPicker } from '@/hooks/documents/useAttachmentPicker';
import { useFormField } from '@/hooks/forms/useFormField';
import { joinDetails } from '@/utils/text';
import { CarImage } from '../CarImage';
import { PictureSheet } from './PictureSheet';

const THUMBNAIL_WIDTH = 92;

interface PictureFieldProps {
  form: CarForm;
  isInitiallyOpen: boolean;
}

/** A child of a `PillRow`: a pill until something is chosen, then a row of its own. */
export function PictureField({ form, isInitiallyOpen }: PictureFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(isInitiallyOpen);
  const bodyStyle = useFormField(form, 'bodyStyle');
  const paint = useFormField(form, 'paint');
  const photoPath = useFormField(form, 'photoPath');
  const photoPicker = useAttachmentPicker({
    usage: 'car',
    onAttach: ({ path }) => photoPath.onChange(path),
  });
  const picture = { bodyStyle: bodyStyle.value, paint: paint.value, photoPath: photoPath.value };
  const summary = joinDetails(
    picture.photoPath
      ? t('picture.photo')
      : picture.bodyStyle && t(`picture.bodyStyles.${picture.bodyStyle}`),
    picture.paint && t(`picture.paints.${picture.paint}`),
  );

  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <>
      {summary ? (
        <Pressable
          role="button"
          aria-label={`${t('picture.title')}, ${summary}`}
          className="mt-1.5 w-full flex-row items-center gap-2 rounded-field border border-border bg-surface px-4 py-2 active:opacity-70"
          onPress={openSheet}
        >
          <View className="flex-1">
            <AppText variant="caption" color="onSurfaceVariant">
              {t('picture.title')}
            </AppText>
            <AppText variant="fieldValue">{summary}</AppText>
          </View>
          <CarImage picture={picture} width={THUMBNAIL_WIDTH} />
          <Icon name="chevron-down" size={16} color="onSurfaceVariant" />
        </Pressable>
      ) : (
        <Pill icon="color-palette-outline" label={t('picture.title')} onPress={openSheet} />
      )}
      {isSheetOpen ? (
        <PictureSheet
          picture={picture}
          photoPicker={photoPicker}
          onBodyStyleChange={bodyStyle.onChange}
          onPaintChange={paint.onChange}
          onRemovePhoto={() => photoPath.onChange(null)}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
