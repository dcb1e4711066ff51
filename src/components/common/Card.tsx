import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface CardProps {
  title?: string;
  onPress?: () => void;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  /** False for rows that have their own padding. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  onPress,
  accessibilityLabel,
  accessibilityHint,
  isPadded = true,
  style,
  children,
}: CardProps): ReactElement {
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  const heading = title !== undefined && (
    <AppText role="heading" variant="cardTitle" style={!isPadded && styles.paddedTitle}>
      {title}
    </AppText>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={cardStyle}
    >
      {heading}
      {children}
    </Touchable>
  ) : (
    <View aria-label={accessibilityLabel} style={cardStyle}>
      {heading}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: {padding: spacing.lg, gap: spacing.md},
  paddedTitle: {padding: spacing.lg, paddingBottom: spacing.sm},
});
