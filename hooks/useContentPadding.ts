import { useLayoutMetrics } from './useLayoutMetrics';

interface ContentPadding {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Returns the padding of a screen's scrolling content. */
export function useContentPadding(): ContentPadding {
  const { horizontalPadding, bottomPadding } = useLayoutMetrics();
  return { paddingTop: 4, paddingHorizontal: horizontalPadding, paddingBottom: bottomPadding + 12 };
}
