import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '@/theme/tokens';
import {AppText} from './AppText';

interface RowTextProps {
  label: string;
  description?: string;
  color?: ColorName;
}

/** The label and description that fill the free width of a row. */
export function RowText({label, description, color}: RowTextProps): ReactElement {
  return (
    <View style={styles.text}>
      <AppText variant="bodyMedium" color={color}>
        {label}
      </AppText>
      {description !== undefined && (
        <AppText variant="label" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
});
