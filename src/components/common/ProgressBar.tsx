import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';
import {colors, radii} from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1, or null while the total is unknown. */
  fraction: number | null;
  /** The accessibility label. */
  label: string;
}

export function ProgressBar({fraction, label}: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fraction === null ? undefined : Math.round(fraction * 100)}
      style={styles.track}
    >
      {fraction === null ? (
        <View aria-hidden style={styles.fill}>
          <PaperProgressBar indeterminate color={colors.accent} />
        </View>
      ) : (
        <View
          style={[styles.fill, {width: `${fraction * 100}%`, backgroundColor: colors.accent}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 4, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border},
  fill: {height: '100%', borderRadius: radii.pill},
});
