import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppContext } from '@/context/AppContextProvider';

interface StoredImageProps extends ImageProps {
  /** Relative to the file store. */
  path: string;
}

/** Fills its parent. It is cached in memory only, so that a deleted file leaves no copy on disk. */
export function StoredImage({ path, ...imageProps }: StoredImageProps): ReactNode {
  const { fileStore } = useAppContext();
  return (
    <Image
      source={{ uri: fileStore.getUri(path) }}
      recyclingKey={path}
      cachePolicy="memory"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
