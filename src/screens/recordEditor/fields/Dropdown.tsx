import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {Touchable} from '@/components/common/Touchable';
import {colors, radii, sizes, spacing} from '@/theme/tokens';
import {OptionSheet} from './OptionSheet';
import type {AttributeField} from './useAttributeField';

interface DropdownProps {
  field: AttributeField;
  placeholder: string;
  isCodeShown?: boolean;
  accessibilityLabel?: string;
}

export function Dropdown({
  field,
  placeholder,
  isCodeShown,
  accessibilityLabel = field.label,
}: DropdownProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const {selectedOption} = field;
  return (
    <>
      <Touchable
        role="combobox"
        aria-label={accessibilityLabel}
        aria-valuetext={selectedOption?.label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.box}
      >
        <AppText color={selectedOption ? 'text' : 'textSecondary'} style={styles.label}>
          {selectedOption?.label ?? placeholder}
        </AppText>
        {isCodeShown && selectedOption && (
          <AppText variant="code" color="textSecondary">
            {selectedOption.code}
          </AppText>
        )}
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
      {isOpen && <OptionSheet field={field} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    // The height of a text field with its border.
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  label: {flex: 1},
});
