import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Card} from '@/components/common/Card';
import {getFieldLabel} from '@/i18n/describeAttribute';
import {spacing} from '@/theme/tokens';
import type {ImportNotice} from '@/types/projectImport';

interface NoticeCardProps {
  notice: ImportNotice;
}

export function NoticeCard({notice}: NoticeCardProps): ReactElement {
  const {t} = useTranslation();
  const {record, fieldKey, column, value, reason, importedValue} = notice;
  return (
    <Card style={styles.card}>
      {record && (
        <AppText variant="bodyBold">{t('fields.recordTitleWithSurveyor', record)}</AppText>
      )}
      {fieldKey && <AppText>{getFieldLabel(fieldKey, t, true)}</AppText>}
      <AppText variant="code">{`${column}: ${value}`}</AppText>
      <AppText variant="label" color="textSecondary">
        {t(`projectImport.noticeReasons.${reason}`, {importedValue})}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
});
