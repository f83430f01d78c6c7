import { useRef, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';

/** A scroll view that keeps its focused input above the keyboard. */
export function FormScrollView(scrollViewProps: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const keyboardProps = useScrollToFocusedInput((y) => scrollViewRef.current?.scrollTo({ y }));
  return <ScrollView ref={scrollViewRef} {...keyboardProps} {...scrollViewProps} />;
}
