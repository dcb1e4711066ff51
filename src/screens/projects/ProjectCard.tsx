import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Card} from '@/components/common/Card';
import {IconButton} from '@/components/common/IconButton';
import {ProgressBar} from '@/components/common/ProgressBar';
import {Tag} from '@/components/common/Tag';
import {useFormatters} from '@/hooks/useFormatters';
import {spacing} from '@/theme/tokens';
import type {ProjectListItem} from '@/types/project';

interface ProjectCardProps {
  project: ProjectListItem;
  currentTime: number;
  onPress: () => void;
  onMenuPress: () => void;
}

export function ProjectCard({
  project,
  currentTime,
  onPress,
  onMenuPress,
}: ProjectCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatPercent, formatRelativeTime} = useFormatters();
  const {name, recordCount, unexportedCount, footprintCount, surveyedFootprintCount} = project;

  const lastEditText = t('projects.lastEdit', {
    surveyor: project.surveyorLabel,
    time: formatRelativeTime(project.updatedAt, currentTime),
  });
  const isExported = unexportedCount === 0;
  const exportText =
    (recordCount > 0 || !isExported) &&
    (isExported ? t('projects.exported') : t('projects.notExported', {count: unexportedCount}));
  const surveyedFraction = surveyedFootprintCount / footprintCount;
  const surveyedText =
    footprintCount > 0 &&
    t('projects.footprintsSurveyed', {percent: formatPercent(surveyedFraction)});
  const description = [
    lastEditText,
    t('common.buildingCount', {count: recordCount}),
    exportText,
    surveyedText,
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <View>
      <Card
        onPress={onPress}
        accessibilityLabel={name}
        accessibilityHint={description}
        style={styles.card}
      >
        <View style={styles.heading}>
          <AppText variant="cardTitle">{name}</AppText>
          <AppText variant="label" color="textSecondary">
            {lastEditText}
          </AppText>
        </View>
        <View style={styles.figures}>
          <AppText color="textSecondary">
            <AppText variant="figure">{formatNumber(recordCount)}</AppText>{' '}
            {t('projects.buildingUnit', {count: recordCount})}
          </AppText>
          {exportText !== false && (
            <Tag label={exportText} tone={isExported ? 'complete' : 'draft'} />
          )}
        </View>
        {surveyedText !== false && (
          <View style={styles.progress}>
            <ProgressBar fraction={surveyedFraction} label={surveyedText} />
            <AppText variant="label" color="textSecondary">
              {surveyedText}
            </AppText>
          </View>
        )}
      </Card>
      <IconButton
        icon="dots-vertical"
        label={t('projects.menu', {name})}
        onPress={onMenuPress}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  heading: {paddingRight: spacing.xxxl},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  progress: {gap: spacing.xs},
  menuButton: {position: 'absolute', top: spacing.xs, right: spacing.xs},
});
