import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import {Wordmark} from '@/components/common/Wordmark';
import {spacing} from '@/theme/tokens';

export function ProjectsHeader(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Wordmark />
        <AppText variant="label" color="textSecondary">
          {t('projects.tagline')}
        </AppText>
      </View>
      <IconButton
        icon="book-open-page-variant-outline"
        label={t('projects.glossary')}
        onPress={() => navigation.navigate('Glossary')}
      />
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg,
  },
  brand: {flex: 1, alignItems: 'flex-start', gap: spacing.xs},
});
