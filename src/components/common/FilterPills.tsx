import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import type {ChoiceOption} from './controlTypes';
import {Icon} from './Icon';
import {pillStyles} from './pillStyles';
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
    <View style={pillStyles.row}>
      {options.map(({value, label}) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={value}
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onToggle(value)}
            style={pillStyles.target}
          >
            <View style={[pillStyles.pill, isSelected && pillStyles.selectedPill]}>
              {isSelected && <Icon name="check" size={16} color="textInverse" />}
              <AppText
                variant="labelMedium"
                color={isSelected ? 'textInverse' : 'text'}
                style={pillStyles.label}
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
