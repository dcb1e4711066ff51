import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Touchable} from '@/components/common/Touchable';
import type {ToastRequest} from '@/hooks/useOverlay';
import {colors, radii, shadows, sizes, spacing} from '@/theme/tokens';

const PLAIN_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

interface ToastProps extends Omit<ToastRequest, 'group'> {
  onDismiss: () => void;
}

/** Paper's Snackbar has room for only one action. */
export function Toast({
  message,
  actions = [],
  durationMs = actions.length > 0 ? ACTION_DURATION_MS : PLAIN_DURATION_MS,
  onDismiss,
}: ToastProps): ReactElement {
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => handleTimeout(), durationMs);
    return () => clearTimeout(timer);
  }, [message, durationMs]);

  return (
    <View style={[styles.toast, actions.length === 0 && styles.plainToast]}>
      <AppText role="alert" color="textInverse" style={styles.message}>
        {message}
      </AppText>
      {actions.map(({label, onPress}) => (
        <Touchable
          key={label}
          aria-label={label}
          isDark
          onPress={() => {
            onDismiss();
            onPress();
          }}
          style={styles.action}
        >
          <AppText variant="bodyBold" color="accentTint">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
  plainToast: {pointerEvents: 'none'},
  message: {flexGrow: 1, flexBasis: 140, padding: spacing.md},
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
});
