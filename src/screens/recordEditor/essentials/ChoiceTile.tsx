import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Touchable} from '@/components/common/Touchable';
import {colors, radii, sizes, spacing} from '@/theme/tokens';
import {maxFontScales} from '@/theme/typography';

interface ChoiceTileProps {
  label: string;
  /** The accessibility label of a tile that opens the full list, rather than choosing a value. */
  menuLabel?: string;
  illustration?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function ChoiceTile({
  label,
  menuLabel,
  illustration,
  isSelected,
  onPress,
  style,
}: ChoiceTileProps): ReactElement {
  const accessibilityProps: AccessibilityProps = menuLabel
    ? {
        role: 'button',
        'aria-label': menuLabel,
        'aria-selected': isSelected,
        'aria-valuetext': isSelected ? label : undefined,
      }
    : {role: 'radio', 'aria-label': label, 'aria-checked': isSelected};
  return (
    <Touchable
      {...accessibilityProps}
      onPress={onPress}
      style={[
        styles.tile,
        Boolean(illustration) && styles.illustratedTile,
        isSelected && styles.selectedTile,
        style,
      ]}
    >
      {illustration}
      <AppText
        variant="labelMedium"
        isCentered
        maxFontSizeMultiplier={maxFontScales.bar}
        numberOfLines={menuLabel ? 2 : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  illustratedTile: {justifyContent: 'flex-start'},
  // The padding absorbs the wider border, so that selecting a tile does not resize it.
  selectedTile: {
    paddingHorizontal: 0,
    paddingVertical: spacing.xs - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  label: {alignSelf: 'stretch'},
});
