import {useState, type ReactElement, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors, radii, sizes, spacing} from '@/theme/tokens';
import {fonts, maxFontScales, typography} from '@/theme/typography';
import {AppText} from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For an input in a group that has one visible label. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Marks the input as invalid where its group shows the error. */
  isInvalid?: boolean;
  /** Shown under the input while there is no error. */
  hint?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = Boolean(error),
  hint,
  suffix,
  style,
  onFocus,
  onBlur,
  accessibilityLabel = label,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="labelMedium" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
        <TextInput
          aria-label={accessibilityLabel}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          disableFullscreenUI
          maxFontSizeMultiplier={maxFontScales.content}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {suffix !== undefined && (
          <AppText color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
      {hasError && (
        <AppText role="alert" aria-live="polite" variant="label" color="accent">
          {error}
        </AppText>
      )}
      {!hasError && hint !== undefined && (
        <AppText variant="label" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  focusedBox: {borderColor: colors.primary},
  invalidBox: {borderColor: colors.accent},
  // No lineHeight: it moves the text of a single-line input off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: {minHeight: 112, textAlignVertical: 'top'},
  suffix: {paddingRight: spacing.md},
});
