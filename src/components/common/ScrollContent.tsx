import {useEffect, useImperativeHandle, useRef, type ReactElement, type Ref} from 'react';
import {Keyboard, ScrollView, StyleSheet, TextInput, type ScrollViewProps} from 'react-native';
import {spacing} from '@/theme/tokens';

/** Leaves room for the error text under the input. */
const INPUT_BOTTOM_MARGIN = spacing.xxxl;

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView | null>;
}

function revealFocusedInput(scrollView: ScrollView | null, scrollOffset: number): void {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView?.getNativeScrollRef();
  if (!input || !viewport?.contains(input)) {
    return;
  }
  const hiddenHeight =
    input.getBoundingClientRect().bottom +
    INPUT_BOTTOM_MARGIN -
    viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) {
    scrollView?.scrollTo({y: scrollOffset + hiddenHeight});
  }
}

/** A padded scroll view that keeps its focused input above the keyboard. */
export function ScrollContent({
  ref,
  contentContainerStyle,
  onScroll,
  ...scrollProps
}: ScrollContentProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollView.current, []);

  // Android scrolls to the focused input when the view shrinks for the keyboard; iOS does not.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollView.current, scrollOffset.current),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      {...scrollProps}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg, gap: spacing.md},
});
