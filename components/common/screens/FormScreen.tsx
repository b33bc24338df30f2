import {
  useCallback,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { ScrollContext } from '@/context/ScrollContext';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { ScreenContainer } from './ScreenContainer';

const FOOTER_GAP = 12;
/** Leaves room under the focused input for its frame and a three-line error or a result. */
const FOCUSED_FIELD_MARGIN = 88;
/** Small enough that a field and its error fit above the keyboard on a 568-point screen. */
const SCROLL_TOP_MARGIN = 12;

interface FormScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Usually the save button. */
  footer?: ReactNode;
}

/** A screen that keeps the focused field and the footer above the keyboard. */
export function FormScreen({ header, footer, children }: FormScreenProps): ReactNode {
  const { horizontalPadding, bottomPadding } = useLayoutMetrics();
  const contentPadding = useContentPadding();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const scrollToView = useCallback((view: View): void => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_TOP_MARGIN) }),
    );
  }, []);

  return (
    <ScreenContainer header={header} isScrollable={false}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} className="gap-3" style={contentPadding}>
          <ScrollContext value={scrollToView}>{children}</ScrollContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomPadding - FOOTER_GAP }}>
          <View
            className="gap-2 bg-background"
            style={{
              paddingTop: FOOTER_GAP,
              paddingHorizontal: horizontalPadding,
              paddingBottom: bottomPadding,
            }}
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height - bottomPadding)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenContainer>
  );
}
