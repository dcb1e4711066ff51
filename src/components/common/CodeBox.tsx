import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '@/theme/tokens';
import {AppText} from './AppText';

interface CodeBoxProps {
  text: string;
  accessibilityLabel?: string;
  numberOfLines?: number;
}

export function CodeBox({text, accessibilityLabel, numberOfLines}: CodeBoxProps): ReactElement {
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      aria-valuetext={accessibilityLabel && text}
      style={styles.box}
    >
      <AppText variant="code" numberOfLines={numberOfLines}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
});
