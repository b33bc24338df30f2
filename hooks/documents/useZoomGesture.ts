import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampZoom, INITIAL_ZOOM, scaleZoom, type Zoom, type ZoomLayout } from './zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

interface ZoomGesture {
  gesture: ComposedGesture;
  zoom: SharedValue<Zoom>;
}

/** Pinch, double tap and pan. Pan is enabled only while zoomed, so a pager receives other drags. */
export function useZoomGesture(
  layout: ZoomLayout,
  onZoomChange?: (isZoomed: boolean) => void,
): ZoomGesture {
  const zoom = useSharedValue(INITIAL_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);

  function reportScale(scale: number): void {
    setIsZoomed(scale > 1);
    onZoomChange?.(scale > 1);
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, layout));
    })
    .onEnd(() => scheduleOnRN(reportScale, zoom.get().scale));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, layout));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      const factor = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const targetZoom = scaleZoom(INITIAL_ZOOM, factor, { x, y }, layout);
      zoom.set(withTiming(targetZoom));
      scheduleOnRN(reportScale, targetZoom.scale);
    });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoom };
}
