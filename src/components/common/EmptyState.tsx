import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import type {LabeledAction} from './controlTypes';
import {Icon, type IconName} from './Icon';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  description?: string;
  action?: LabeledAction;
}

export function EmptyState({icon, message, description, action}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon name={icon} size={32} color="textOnTint" />
      </View>
      <AppText variant="cardTitle" isCentered style={styles.text}>
        {message}
      </AppText>
      {description !== undefined && (
        <AppText color="textSecondary" isCentered style={styles.text}>
          {description}
        </AppText>
      )}
      {action && (
        <Button label={action.label} onPress={action.onPress} isPill style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  iconBackground: {
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralTint,
  },
  text: {width: '100%', maxWidth: 360},
  action: {marginTop: spacing.md, paddingHorizontal: spacing.xxl},
});
