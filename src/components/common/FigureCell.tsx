import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing} from '@/theme/tokens';
import {maxFontScales} from '@/theme/typography';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface Figure {
  label: string;
  value: string;
  isAccented?: boolean;
  onPress?: () => void;
}

export function FigureCell({label, value, isAccented, onPress}: Figure): ReactElement {
  const accessibilityLabel = `${label}: ${value}`;
  const content = (
    <>
      <AppText
        variant="label"
        maxFontSizeMultiplier={maxFontScales.bar}
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
      <AppText
        variant="figure"
        maxFontSizeMultiplier={maxFontScales.bar}
        color={isAccented ? 'accent' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.cell}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.cell}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
});
