import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Wordmark} from '@/components/common/Wordmark';
import {colors, spacing} from '@/theme/tokens';

export function StartupScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.screen}>
      <Wordmark />
      <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl},
});
