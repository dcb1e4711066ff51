import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing, type ColorName} from '@/theme/tokens';
import {AppText} from './AppText';
import type {LabeledAction} from './controlTypes';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

type BannerTone = 'info' | 'warning' | 'error';

const TONES: Record<BannerTone, {color: ColorName; tint: ColorName; defaultIcon: IconName}> = {
  info: {color: 'info', tint: 'infoTint', defaultIcon: 'information-outline'},
  warning: {color: 'draft', tint: 'draftTint', defaultIcon: 'alert-outline'},
  error: {color: 'accent', tint: 'accentTint', defaultIcon: 'alert-circle-outline'},
};

interface BannerProps {
  message: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: LabeledAction;
  onDismiss?: () => void;
}

export function Banner({
  message,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const {t} = useTranslation();
  const {color, tint, defaultIcon} = TONES[tone];
  return (
    <View style={[styles.banner, {backgroundColor: colors[tint]}]}>
      <Icon name={icon ?? defaultIcon} size={20} color={color} />
      <AppText role="alert" aria-live="polite" variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="labelBold" color={color} isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color="textOnTint"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
  message: {flex: 1, padding: spacing.sm, marginVertical: 2},
  action: {
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
});
