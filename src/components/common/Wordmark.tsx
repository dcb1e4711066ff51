import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '@/theme/tokens';
import {maxFontScales} from '@/theme/typography';
import {AppText} from './AppText';

export function Wordmark(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.wordmark}>
      <AppText
        role="heading"
        variant="figure"
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.name}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {borderBottomWidth: 1, borderColor: colors.text},
  name: {letterSpacing: 6, textTransform: 'uppercase'},
});
