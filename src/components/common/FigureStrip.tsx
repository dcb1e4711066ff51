import {Fragment, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '@/theme/tokens';
import {FigureCell, type Figure} from './FigureCell';

interface FigureStripProps {
  figures: readonly Figure[];
}

export function FigureStrip({figures}: FigureStripProps): ReactElement {
  return (
    <View style={styles.strip}>
      {figures.map((figure, index) => (
        <Fragment key={figure.label}>
          {index > 0 && <View style={styles.divider} />}
          <FigureCell {...figure} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', paddingHorizontal: spacing.sm, paddingBottom: spacing.sm},
  divider: {width: 1, marginVertical: spacing.xs, backgroundColor: colors.border},
});
