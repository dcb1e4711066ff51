import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {colors, type ColorName} from '@/theme/tokens';
import {maxFontScales, typography, type TextVariant} from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  'aria-live'?: 'polite';
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  maxFontSizeMultiplier = maxFontScales.content,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // Unlike View, Text does not translate aria-live for Android.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[typography[variant], {color: colors[color]}, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
