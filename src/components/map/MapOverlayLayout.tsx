import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '@/theme/tokens';

interface MapOverlayLayoutProps {
  banners: ReactNode;
  tools: ReactNode;
  footnotes: ReactNode;
  cornerButton: ReactNode;
  coveredHeight?: number;
}

/** Lies over the map, so that a banner never resizes it and shifts the ground under the crosshair. */
export function MapOverlayLayout({
  banners,
  tools,
  footnotes,
  cornerButton,
  coveredHeight = 0,
}: MapOverlayLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.row, styles.topRow]}>
        <View style={styles.banners}>{banners}</View>
        {tools}
      </View>
      <View style={[styles.row, styles.bottomRow, {bottom: insets.bottom + coveredHeight}]}>
        {footnotes}
        {cornerButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  topRow: {top: spacing.md, alignItems: 'flex-start'},
  bottomRow: {alignItems: 'flex-end', paddingBottom: spacing.sm},
  banners: {flex: 1, maxWidth: sizes.dialogWidth, gap: spacing.xs, pointerEvents: 'box-none'},
});
