import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '@/theme/tokens';

export function DragHandle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
});
