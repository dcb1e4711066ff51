import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Icon, type IconName} from '@/components/common/Icon';
import {Touchable} from '@/components/common/Touchable';
import {colors, radii, sizes, spacing} from '@/theme/tokens';

interface CardChipProps {
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** An outlined button. The chips of a row share its width, whatever their labels. */
export function CardChip({
  label,
  icon,
  accessibilityLabel = label,
  onPress,
}: CardChipProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, icon && styles.iconChip]}
    >
      {icon && <Icon name={icon} size={16} color="textSecondary" />}
      <AppText variant="labelMedium" isCentered numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flex: 3,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.input,
  },
  iconChip: {flex: 4},
  label: {flexShrink: 1},
});
