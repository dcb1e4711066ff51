import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Touchable} from '@/components/common/Touchable';
import {colors, radii, sizes, spacing} from '@/theme/tokens';

interface CardChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** An outlined button. The chips of a row share its width equally. */
export function CardChip({
  label,
  accessibilityLabel = label,
  onPress,
}: CardChipProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.chip}>
      <AppText variant="labelMedium" isCentered numberOfLines={2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.input,
  },
});
