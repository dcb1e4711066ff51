import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {spacing} from '@/theme/tokens';

export function GlossaryCredit(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.credit}>
      <AppText variant="label" color="textSecondary" selectable>
        {t('settings.credits.taxonomy.text')}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {t('glossary.authorship')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg},
});
