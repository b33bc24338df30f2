import { use, useImperativeHandle, useRef, type RefObject } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { View } from 'react-native';
import { ScrollContext } from '@/context/ScrollContext';

/**
 * For a field without a text input. When the form focuses it as its first invalid field, the form
 * scrolls to the view that has the returned ref.
 */
export function useScrollOnFocus(fieldRef: RefCallBack): RefObject<View | null> {
  const scrollToView = use(ScrollContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(fieldRef, () => ({
    focus: () => viewRef.current && scrollToView?.(viewRef.current),
  }));
  return viewRef;
}
