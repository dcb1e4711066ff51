import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {mapColors} from '@/theme/mapColors';
import {radii, sizes, spacing} from '@/theme/tokens';

interface MapOverlayLayoutProps {
  /** Drawn at the top, where no card or toast covers it. */
  attribution: string | null;
  tools: ReactNode;
  /** The banners. */
  children: ReactNode;
}

/** Lies over the map, so that a banner never resizes it and shifts the ground under the crosshair. */
export function MapOverlayLayout({
  attribution,
  tools,
  children,
}: MapOverlayLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.banners}>
        {attribution !== null && (
          <AppText variant="caption" style={styles.attribution}>
            {attribution}
          </AppText>
        )}
        {children}
      </View>
      {tools}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  banners: {flex: 1, maxWidth: sizes.dialogWidth, gap: spacing.xs, pointerEvents: 'box-none'},
  attribution: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: mapColors.attributionBackground,
  },
});
