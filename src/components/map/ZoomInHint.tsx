import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {colors, radii, spacing} from '@/theme/tokens';

export function ZoomInHint(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.hint}>
      <Icon name="magnify-plus-outline" size={18} color="textInverse" />
      <AppText variant="labelMedium" color="textInverse" aria-live="polite" style={styles.text}>
        {t('map.zoomInHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
});
