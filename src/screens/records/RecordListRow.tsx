import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@/components/common/IconButton';
import {ListRow} from '@/components/common/ListRow';
import {Tag} from '@/components/common/Tag';
import {Illustration} from '@/components/illustrations/Illustration';
import {PhotoImage} from '@/components/photos/PhotoImage';
import {DAMAGED_LEVELS} from '@/domain/record/damagedLevels';
import {useLocalization} from '@/hooks/useLocalization';
import {describeSubset} from '@/i18n/describeRecordFilter';
import {sizes, spacing} from '@/theme/tokens';
import type {RecordListItem} from '@/types/recordList';

const UNKNOWN_MATERIAL_CODE = 'MAT99';
/** As on the map, a draft is hollow. */
const STATUS_ICONS = {complete: 'circle', draft: 'circle-outline'} as const;

interface RecordListRowProps {
  record: RecordListItem;
  title: string;
  timeLabel: string;
  isSelected: boolean;
  onOpen: (recordId: string) => void;
  onShowOnMap: (record: RecordListItem) => void;
}

export const RecordListRow = memo(function RecordListRow({
  record,
  title,
  timeLabel,
  isSelected,
  onOpen,
  onShowOnMap,
}: RecordListRowProps): ReactElement {
  const {status, damageLevel, firstPhoto, materialCode} = record;
  const localization = useLocalization();
  const {t} = localization;
  const statusLabel = t(`fields.statuses.${status}`);
  const damageLabel =
    damageLevel && DAMAGED_LEVELS.includes(damageLevel)
      ? describeSubset({kind: 'damage', value: damageLevel}, localization)
      : null;

  return (
    <ListRow
      title={title}
      caption={timeLabel}
      accessibilityLabel={[title, statusLabel, damageLabel, timeLabel].filter(Boolean).join(', ')}
      subtitle={record.taxonomyString || undefined}
      isSubtitleCode
      isSelected={isSelected}
      onPress={() => onOpen(record.id)}
      thumbnail={
        firstPhoto ? (
          <PhotoImage photo={firstPhoto} style={styles.photo} />
        ) : (
          <Illustration entryId={materialCode ?? UNKNOWN_MATERIAL_CODE} size={sizes.thumbnail} />
        )
      }
      action={
        <IconButton
          icon="map-marker-outline"
          label={t('records.showOnMap', {title})}
          color={isSelected ? 'accent' : 'text'}
          onPress={() => onShowOnMap(record)}
        />
      }
    >
      <View style={styles.details}>
        <Tag label={statusLabel} tone={status} icon={STATUS_ICONS[status]} />
        {damageLabel !== null && <Tag label={damageLabel} tone="accent" />}
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  photo: {width: sizes.thumbnail, height: sizes.thumbnail},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginVertical: spacing.xs,
  },
});
