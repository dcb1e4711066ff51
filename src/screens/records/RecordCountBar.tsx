import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {CountBar} from '@/components/common/CountBar';
import type {RecordCounts, RecordOrder} from '@/types/recordList';

interface RecordCountBarProps {
  /** Undefined until the first count has loaded. */
  counts: RecordCounts | undefined;
  order: RecordOrder;
}

export function RecordCountBar({counts, order}: RecordCountBarProps): ReactElement {
  const {t} = useTranslation();
  const describeCounts = ({matchCount, totalCount}: RecordCounts): string =>
    matchCount === totalCount
      ? t('common.buildingCount', {count: totalCount})
      : t('records.matchCount', {matchCount, count: totalCount});
  return (
    <CountBar
      label={counts ? describeCounts(counts) : '…'}
      right={
        <AppText variant="label" color="textSecondary" style={styles.order}>
          {t(`records.orders.${order}`)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  order: {flexShrink: 1, textAlign: 'right'},
});
