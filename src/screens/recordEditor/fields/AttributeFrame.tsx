import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {getFieldEntryId} from '@/domain/glossary/entryIds';
import {getField} from '@/domain/taxonomy/fields';
import {spacing} from '@/theme/tokens';
import type {FieldKey} from '@/types/taxonomy';
import {InfoButton} from './InfoButton';

interface AttributeFrameProps {
  fieldKey: FieldKey;
  label: string;
  /** Names a value that the controls have no room for. */
  valueLabel?: string;
  error: string | null;
  hint?: string;
  children: ReactNode;
}

/** The label, the glossary button and the error around the controls of a taxonomy field. */
export function AttributeFrame({
  fieldKey,
  label,
  valueLabel,
  error,
  hint,
  children,
}: AttributeFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        <AppText variant="labelMedium" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {valueLabel !== undefined && (
          <AppText variant="labelMedium" color="accent" numberOfLines={1} style={styles.value}>
            {valueLabel}
          </AppText>
        )}
        <InfoButton
          entryId={getFieldEntryId(getField(fieldKey).name)}
          name={label}
          style={styles.infoButton}
        />
      </View>
      {children}
      {error !== null && (
        <AppText role="alert" aria-live="polite" variant="label" color="accent">
          {error}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="label" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: spacing.xs},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
  value: {maxWidth: '48%'},
  // The touch target extends into the surrounding space, so the row is only as tall as the icon.
  infoButton: {margin: -spacing.md},
});
