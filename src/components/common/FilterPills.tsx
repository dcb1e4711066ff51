import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import type {ChoiceOption} from './controlTypes';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface FilterPillsProps<Value> {
  options: readonly ChoiceOption<Value>[];
  selectedValues: readonly Value[];
  onToggle: (value: Value) => void;
}

export function FilterPills<Value extends string>({
  options,
  selectedValues,
  onToggle,
}: FilterPillsProps<Value>): ReactElement {
  return (
    <View style={styles.row}>
      {options.map(({value, label}) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={value}
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onToggle(value)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              {isSelected && <Icon name="check" size={16} color="textInverse" />}
              <AppText
                variant="labelMedium"
                color={isSelected ? 'textInverse' : 'text'}
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
});
