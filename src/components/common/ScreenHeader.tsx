import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '@/theme/tokens';
import {maxFontScales} from '@/theme/typography';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface ScreenHeaderProps {
  title: string;
  right?: ReactNode;
  hasBackButton?: boolean;
}

export function ScreenHeader({
  title,
  right,
  hasBackButton = true,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={maxFontScales.bar}
        numberOfLines={2}
        style={[styles.title, !hasBackButton && styles.indentedTitle]}
      >
        {title}
      </AppText>
      <View style={styles.right}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: {flex: 1, marginRight: spacing.sm},
  indentedTitle: {marginLeft: spacing.md},
  right: {flexDirection: 'row', alignItems: 'center'},
});
