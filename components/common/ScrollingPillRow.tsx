import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { SCREEN_PADDING } from '@/constants/tokens';

interface ScrollingPillRowProps extends ViewProps {
  scrollViewRef?: Ref<ScrollView>;
}

/** Keeps its pills on one line, which extends over the screen padding. */
export function ScrollingPillRow({
  scrollViewRef,
  ...viewProps
}: ScrollingPillRowProps): ReactNode {
  return (
    <View style={{ marginHorizontal: -SCREEN_PADDING }}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View
          className="flex-row gap-2"
          style={{ paddingHorizontal: SCREEN_PADDING }}
          {...viewProps}
        />
      </ScrollView>
    </View>
  );
}
