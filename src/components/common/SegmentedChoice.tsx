import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import type {ChoiceOption} from './controlTypes';
import {Touchable} from './Touchable';

interface SegmentedChoiceProps<Value> {
  label?: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedChoiceProps<Value>): ReactElement {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <AppText variant="labelMedium" color="textSecondary">
          {label}
        </AppText>
      )}
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                options.length === 2 && styles.halfSegment,
                isSelected && styles.selectedSegment,
              ]}
            >
              <AppText variant={isSelected ? 'labelBold' : 'labelMedium'} isCentered>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  halfSegment: {flexBasis: '40%'},
  // The padding absorbs the wider border, so that selecting a segment does not resize it.
  selectedSegment: {
    padding: spacing.sm - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
});
