import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '@/theme/tokens';
import {AppText} from './AppText';

interface LabelValueRowProps {
  label: string;
  value: string;
}

export function LabelValueRow({label, value}: LabelValueRowProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyMedium" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.lg},
  label: {flex: 1},
  value: {maxWidth: '60%', textAlign: 'right'},
});
