import type {ReactElement, ReactNode} from 'react';
import type {AccessibilityProps, StyleProp, ViewProps, ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {colors} from '@/theme/tokens';

interface TouchableProps extends AccessibilityProps, Pick<ViewProps, 'onLayout'> {
  onPress: () => void;
  disabled?: boolean;
  /** Selects a light ripple, which is visible on a dark background. */
  isDark?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable view whose ripple is clipped to its border radius. */
export function Touchable({
  role = 'button',
  isDark,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressedColor = isDark ? colors.pressedOnDark : colors.pressedOnLight;
  return (
    <TouchableRipple
      {...pressableProps}
      borderless
      // Below Android 9, Paper draws a borderless ripple behind the view's own background.
      background={{color: pressedColor, foreground: true}}
      role={role}
      rippleColor={pressedColor}
      underlayColor={pressedColor}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
