import { useState, type ReactNode } from 'react';
import { View, type ImageStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { StoredImage } from '../StoredImage';
import { useZoomGesture } from '@/hooks/documents/useZoomGesture';
import { clampZoom, type Size } from '@/hooks/documents/zoomGeometry';

const UNMEASURED_SIZE: Size = { width: 1, height: 1 };

// expo-image decodes at the size of its view. A double-size view keeps zoomed text sharp, whereas
// decoding a 50-megapixel photo in full exceeds Android's bitmap limit.
const DOUBLE_RESOLUTION_STYLE: ImageStyle = {
  position: 'absolute',
  left: '-50%',
  top: '-50%',
  width: '200%',
  height: '200%',
  transform: [{ scale: 0.5 }],
};

interface ZoomableImageProps {
  path: string;
  /** The accessible name. */
  label: string;
  onZoomChange?: (isZoomed: boolean) => void;
  onError: () => void;
}

export function ZoomableImage({
  path,
  label,
  onZoomChange,
  onError,
}: ZoomableImageProps): ReactNode {
  const [viewport, setViewport] = useState(UNMEASURED_SIZE);
  const [image, setImage] = useState(UNMEASURED_SIZE);
  const { gesture, zoom } = useZoomGesture({ viewport, image }, onZoomChange);
  const zoomStyle = useAnimatedStyle(() => {
    // Rotating a tablet changes `viewport`, which can put the stored offset out of bounds.
    const { scale, x, y } = clampZoom(zoom.get(), { viewport, image });
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        className="flex-1"
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, zoomStyle]}>
          <StoredImage
            path={path}
            contentFit="contain"
            style={DOUBLE_RESOLUTION_STYLE}
            onLoad={({ source }) => setImage(source)}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
