import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, DISABLED_OPACITY, radii, sizes, spacing, type ColorName} from '@/theme/tokens';
import {maxFontScales} from '@/theme/typography';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'accent' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, {background: ColorName; foreground: ColorName}> = {
  primary: {background: 'primary', foreground: 'textInverse'},
  secondary: {background: 'secondary', foreground: 'text'},
  accent: {background: 'accent', foreground: 'textInverse'},
  plain: {background: 'transparent', foreground: 'accent'},
};

/** Above this font scale, a label in a row of buttons needs the icon's width. */
const MAX_ICON_FONT_SCALE = 1.15;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isPill?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPill,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const {background, foreground} = VARIANT_COLORS[variant];
  const hasRoomForIcon = useWindowDimensions().fontScale <= MAX_ICON_FONT_SCALE;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDark={foreground === 'textInverse'}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor: colors[background]},
        isPill && styles.pill,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && hasRoomForIcon && <Icon name={icon} size={20} color={foreground} />
      )}
      <AppText
        variant={isPill ? 'pillButton' : 'bodyBold'}
        maxFontSizeMultiplier={maxFontScales.bar}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  pill: {borderRadius: radii.pill},
  disabled: {opacity: DISABLED_OPACITY},
  label: {flexShrink: 1},
});
