import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, sizes} from '@/theme/tokens';

/** 20% opacity, as the suffix of a hexadecimal colour. */
const FILL_ALPHA = '33';

interface ColorSwatchProps {
  color: string;
}

export function ColorSwatch({color}: ColorSwatchProps): ReactElement {
  return (
    <View style={[styles.swatch, {borderColor: color, backgroundColor: color + FILL_ALPHA}]} />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderWidth: 3,
    borderRadius: radii.input,
  },
});
