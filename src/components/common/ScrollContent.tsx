import type {ReactElement, Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {spacing} from '@/theme/tokens';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg, gap: spacing.md},
});
