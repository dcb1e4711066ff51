import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {rowStyles} from './rowStyles';
import {RowText} from './RowText';
import {Touchable} from './Touchable';

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  right?: ReactNode;
}

export function RadioRow({
  label,
  description,
  isSelected,
  onPress,
  right,
}: RadioRowProps): ReactElement {
  return (
    <View style={rowStyles.container}>
      <Touchable
        role="radio"
        aria-label={label}
        accessibilityHint={description}
        aria-checked={isSelected}
        onPress={onPress}
        style={[rowStyles.row, rowStyles.fill]}
      >
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
        <RowText label={label} description={description} />
      </Touchable>
      {right}
    </View>
  );
}
