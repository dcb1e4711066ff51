import {createContext, useRef, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type ScrollView, type TextInput} from 'react-native';
import {ScrollContent} from '@/components/common/ScrollContent';
import {spacing} from '@/theme/tokens';

/** Keeps the label above the input visible. */
const INPUT_TOP_MARGIN = spacing.xxxl;

/** An input reports its focus, and null on blur. There is no provider inside a sheet. */
export const FocusedInputContext = createContext<((input: TextInput | null) => void) | null>(null);

interface FormScrollViewProps {
  children: ReactNode;
}

/** Scrolls the focused input to the top, so that neither it nor its error is under the keyboard. */
export function FormScrollView({children}: FormScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  const focusedInput = useRef<TextInput>(null);

  function scrollToFocusedInput(): void {
    if (contentView.current) {
      focusedInput.current?.measureLayout(contentView.current, (_x, y) =>
        scrollView.current?.scrollTo({y: Math.max(0, y - INPUT_TOP_MARGIN)}),
      );
    }
  }

  function setFocusedInput(input: TextInput | null): void {
    focusedInput.current = input;
    scrollToFocusedInput();
  }

  return (
    <ScrollContent ref={scrollView} onLayout={scrollToFocusedInput}>
      <View ref={contentView} collapsable={false} style={styles.content}>
        <FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});
