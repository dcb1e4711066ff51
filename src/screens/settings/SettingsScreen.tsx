import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/common/Card';
import {Screen} from '@/components/common/Screen';
import {ScrollContent} from '@/components/common/ScrollContent';
import {BYTES_PER_MB} from '@/constants/limits';
import {LANGUAGES, UNITS} from '@/domain/settings';
import {useFormatters} from '@/hooks/useFormatters';
import {AboutCard} from './AboutCard';
import {SettingChoice} from './SettingChoice';
import {TileCacheUsage} from './TileCacheUsage';

const ACCURACY_THRESHOLDS_M = [5, 10, 20, 30, 50];
const TILE_CACHE_SIZES_MB = [100, 500, 1000, 2000];

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatBytes, formatLength} = useFormatters();
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <Card title={t('settings.general')}>
          <SettingChoice
            name="language"
            label={t('settings.language')}
            values={LANGUAGES}
            formatValue={language => t(`settings.languageNames.${language}`)}
          />
          <SettingChoice
            name="units"
            label={t('settings.units')}
            hint={t('settings.unitsHint')}
            values={UNITS}
            formatValue={units => t(`settings.unitNames.${units}`)}
          />
        </Card>
        <Card title={t('settings.gps')}>
          <SettingChoice
            name="accuracyWarnM"
            label={t('settings.accuracyThreshold')}
            hint={t('settings.accuracyHint')}
            values={ACCURACY_THRESHOLDS_M}
            formatValue={formatLength}
          />
        </Card>
        <Card title={t('settings.streetMap')}>
          <SettingChoice
            name="tileCacheMB"
            label={t('settings.cacheSize')}
            hint={t('settings.cacheHint')}
            values={TILE_CACHE_SIZES_MB}
            formatValue={megabytes => formatBytes(megabytes * BYTES_PER_MB)}
          />
          <TileCacheUsage />
        </Card>
        <AboutCard />
      </ScrollContent>
    </Screen>
  );
}
