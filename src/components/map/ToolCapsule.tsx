import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Icon, type IconName} from '@/components/common/Icon';
import {Touchable} from '@/components/common/Touchable';
import {colors, radii, shadows, sizes, spacing} from '@/theme/tokens';

/** Larger labels would widen the capsule until it covers the crosshair. */
const MAX_FONT_SCALE = 1.4;

export interface MapTool {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface ToolCapsuleProps {
  tools: readonly MapTool[];
  isHorizontal: boolean;
}

export function ToolCapsule({tools, isHorizontal}: ToolCapsuleProps): ReactElement {
  return (
    <View
      role="toolbar"
      style={[styles.capsule, isHorizontal ? styles.horizontal : styles.vertical]}
    >
      {tools.map(({label, icon, onPress}) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.tool}>
          <Icon name={icon} size={22} />
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {borderRadius: radii.pill, backgroundColor: colors.surface, ...shadows.floating},
  vertical: {paddingVertical: spacing.md, paddingHorizontal: spacing.xs},
  horizontal: {flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.lg},
  tool: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
  },
});
