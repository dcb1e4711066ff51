import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Card} from '@/components/common/Card';
import {Tag} from '@/components/common/Tag';
import {useFormatters} from '@/hooks/useFormatters';
import {spacing} from '@/theme/tokens';
import type {SourceSurvey} from '@/types/projectImport';

interface SourceCardProps {
  source: SourceSurvey;
}

export function SourceCard({source}: SourceCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {name, surveyorLabel, exportedAt, recordCount, photoCount, layers} = source;
  return (
    <Card title={name} style={styles.card}>
      <AppText variant="label" color="textSecondary">
        {exportedAt === null
          ? t('projectImport.gemDatabase')
          : t('projectImport.exportedBy', {
              surveyor: surveyorLabel,
              time: formatDateTime(exportedAt),
            })}
      </AppText>
      <View style={styles.tags}>
        <Tag
          icon="office-building-outline"
          label={t('common.buildingCount', {count: recordCount})}
        />
        <Tag icon="camera-outline" label={t('projectImport.photoCount', {count: photoCount})} />
        {layers.length > 0 && (
          <Tag
            icon="layers-outline"
            label={t('projectImport.layerCount', {count: layers.length})}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
