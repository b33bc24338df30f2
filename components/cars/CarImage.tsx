import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getCarAppearance, type CarPicture } from '@/domain/cars/carPicture';
import { StoredImage } from '../documents/StoredImage';
import { CarDrawing } from './CarDrawing';

const PHOTO_ASPECT_RATIO = 16 / 9;

interface CarImageProps {
  picture: CarPicture;
  width: number;
}

/** The driver's photo, or the drawing when there is none or its file cannot be read. */
export function CarImage({ picture, width }: CarImageProps): ReactNode {
  const [unreadablePath, setUnreadablePath] = useState<string | null>(null);
  const { photoPath } = picture;
  if (photoPath === null || photoPath === unreadablePath)
    return (
      <View aria-hidden>
        <CarDrawing {...getCarAppearance(picture)} width={width} />
      </View>
    );
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-field bg-onGradientVariant/20"
      style={{ width, aspectRatio: PHOTO_ASPECT_RATIO }}
    >
      <StoredImage path={photoPath} onError={() => setUnreadablePath(photoPath)} />
    </View>
  );
}
