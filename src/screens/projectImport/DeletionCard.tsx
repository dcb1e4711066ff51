import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Card} from '@/components/common/Card';
import {SegmentedChoice} from '@/components/common/SegmentedChoice';
import {Tag} from '@/components/common/Tag';
import {useFormatters} from '@/hooks/useFormatters';
import {usePlatform} from '@/hooks/usePlatform';
import type {FileSystem} from '@/platform/fileSystem';
import {resolveStoredPath} from '@/services/files/paths';
import {colors, radii, sizes, spacing} from '@/theme/tokens';
import type {DeletionChoice, DeletionItem, MergeChoice} from '@/types/projectImport';

const CHOICES: DeletionChoice[] = ['keep', 'delete'];

interface DeletionCardProps {
  item: DeletionItem;
  choice: MergeChoice;
  onChoose: (key: string, choice: MergeChoice) => void;
}

function getPhotoUri(fileSystem: FileSystem, photo: NonNullable<DeletionItem['photo']>): string {
  return fileSystem.getFileUri(
    'filePath' in photo ? resolveStoredPath(fileSystem, photo.filePath) : photo.sourcePath,
  );
}

export const DeletionCard = memo(function DeletionCard({
  item,
  choice,
  onChoose,
}: DeletionCardProps): ReactElement {
  const {t} = useTranslation();
  const {fileSystem} = usePlatform();
  const {formatDateTime} = useFormatters();
  const {photo, description, deletedOn} = item;
  const recordTitle = t('fields.recordTitleWithSurveyor', item.record);
  const title = photo ? t('projectImport.photoOf', {title: recordTitle}) : recordTitle;
  const labelGroup = deletedOn === 'local' ? 'restoreChoices' : 'choices';

  return (
    <Card title={title} accessibilityLabel={title}>
      <View style={styles.row}>
        {photo && (
          <Image
            source={{uri: getPhotoUri(fileSystem, photo)}}
            alt={description || recordTitle}
            resizeMethod="resize"
            style={styles.thumbnail}
          />
        )}
        <View style={styles.texts}>
          {description !== '' && (
            <AppText variant={photo ? 'body' : 'code'} numberOfLines={3}>
              {description}
            </AppText>
          )}
          <AppText variant="label" color="textSecondary">
            {t(`projectImport.deletedOn.${deletedOn}`, {time: formatDateTime(item.deletedAt)})}
          </AppText>
          {item.laterEditAt !== null && (
            <Tag
              tone="draft"
              icon="alert-outline"
              label={t('projectImport.editedAfterDeletion', {
                time: formatDateTime(item.laterEditAt),
              })}
            />
          )}
          {item.defaultChoice === 'keep' && (
            <AppText variant="label" color="textSecondary">
              {t('projectImport.keptInFile')}
            </AppText>
          )}
        </View>
      </View>
      <SegmentedChoice<MergeChoice>
        options={CHOICES.map(value => ({value, label: t(`projectImport.${labelGroup}.${value}`)}))}
        value={choice}
        onChange={value => onChoose(item.key, value)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, alignItems: 'flex-start', gap: spacing.xs},
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.input,
    backgroundColor: colors.neutralTint,
  },
});
