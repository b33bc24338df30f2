import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { Coordinates } from '@/utils/insights/plotGeometry';

const DRAG_THRESHOLD = 8;

interface SelectionHandlers {
  onTap: (touch: Coordinates) => void;
  onDrag: (touch: Coordinates) => void;
}

/** Recognizes a tap or a horizontal drag. A vertical drag fails both, so the screen scrolls. */
export function createSelectionGesture({ onTap, onDrag }: SelectionHandlers): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(onDrag);
  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(onTap);
  return Gesture.Race(drag, tap);
}
