import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsWideLayout} from '@/hooks/useIsWideLayout';
import {colors} from '@/theme/tokens';
import {SafeAreaScope} from './SafeAreaScope';

interface SplitLayoutProps {
  /** The left pane, mounted only in the wide layout. */
  aside: ReactNode;
  /** The main pane, which stays mounted when the layout changes. */
  children: ReactNode;
}

export function SplitLayout({aside, children}: SplitLayoutProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  return (
    <View style={styles.row}>
      {isWideLayout && (
        <View style={styles.aside}>
          <SafeAreaScope right={0}>{aside}</SafeAreaScope>
        </View>
      )}
      <View style={styles.main}>
        <SafeAreaScope left={isWideLayout ? 0 : undefined}>{children}</SafeAreaScope>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  aside: {flex: 9, overflow: 'hidden', borderRightWidth: 1, borderColor: colors.border},
  main: {flex: 10},
});
