import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '@/components/common/AppText';
import {Card} from '@/components/common/Card';
import {LabelValueRow} from '@/components/common/LabelValueRow';
import {usePlatform} from '@/hooks/usePlatform';

const CREDIT_IDS = ['taxonomy', 'streetMap', 'fonts', 'icons'] as const;

export function AboutCard(): ReactElement {
  const {t} = useTranslation();
  const {device} = usePlatform();
  return (
    <Card title={t('settings.about')}>
      <LabelValueRow label={t('settings.version')} value={device.appVersion} />
      <Divider />
      {CREDIT_IDS.map(id => (
        <View key={id}>
          <AppText variant="labelBold">{t(`settings.credits.${id}.title`)}</AppText>
          <AppText variant="label" color="textSecondary" selectable>
            {t(`settings.credits.${id}.text`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
