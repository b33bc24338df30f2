import { useRef, type ReactNode } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { SelectOption } from '@/utils/selectOption';
import { Pill } from './Pill';
import { PillRow } from './PillRow';
import { ScrollingPillRow } from './ScrollingPillRow';

interface PillSelectorProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: SelectOption<Value>[];
  value: Value;
  /** `scroll` keeps one line that extends over the screen padding. */
  layout?: 'wrap' | 'scroll';
  onChange: (value: Value) => void;
}

export function PillSelector<Value extends string | number | null>({
  label,
  options,
  value,
  layout = 'wrap',
  onChange,
}: PillSelectorProps<Value>): ReactNode {
  const { contentWidth } = useLayoutMetrics();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollPillIntoView({ nativeEvent }: LayoutChangeEvent): void {
    const overflowWidth = nativeEvent.layout.x + nativeEvent.layout.width - contentWidth;
    if (overflowWidth > 0) scrollViewRef.current?.scrollTo({ x: overflowWidth, animated: false });
  }

  const pills = options.map((option) => (
    <Pill
      key={String(option.value)}
      role="radio"
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
      onLayout={option.value === value ? scrollPillIntoView : undefined}
    />
  ));

  if (layout === 'wrap')
    return (
      <PillRow role="radiogroup" aria-label={label}>
        {pills}
      </PillRow>
    );
  return (
    <ScrollingPillRow scrollViewRef={scrollViewRef} role="radiogroup" aria-label={label}>
      {pills}
    </ScrollingPillRow>
  );
}
