import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {Card} from '@/components/common/Card';
import {CodeBox} from '@/components/common/CodeBox';
import {Tag} from '@/components/common/Tag';
import {buildTaxonomyString} from '@/domain/taxonomy/taxonomyString';
import {useFormatters} from '@/hooks/useFormatters';
import {useOverlay} from '@/hooks/useOverlay';
import {useRecordTitle} from '@/hooks/useRecordTitle';
import {useDiscardEdit} from '@/hooks/useUnsavedEdits';
import {colors, spacing} from '@/theme/tokens';
import type {UnsavedEditListItem} from '@/types/recordForm';

interface UnsavedEditCardProps {
  edit: UnsavedEditListItem;
}

export function UnsavedEditCard({edit}: UnsavedEditCardProps): ReactElement {
  const {projectId, recordId, projectName, savedRecord, form, updatedAt} = edit;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requestConfirmation} = useOverlay();
  const {formatDateTime} = useFormatters();
  const getRecordTitle = useRecordTitle(projectId);
  const discard = useDiscardEdit();
  const taxonomyString = buildTaxonomyString(form.content.attributes);

  function resumeEdit(): void {
    // The map goes under the editor, so that the survey continues there after Save.
    navigation.reset({
      index: 2,
      routes: [
        {name: 'Projects'},
        {name: 'Map', params: {projectId}},
        {name: 'RecordEditor', params: {projectId, target: {kind: 'unsavedEdit', recordId}}},
      ],
    });
  }

  async function requestDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.recovery.discardTitle'),
      message: t('editor.recovery.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      discard.mutate({projectId, recordId});
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText role="heading" variant="cardTitle">
            {savedRecord ? getRecordTitle(savedRecord) : t('editor.recovery.newBuilding')}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t('editor.recovery.subtitle', {projectName, time: formatDateTime(updatedAt)})}
          </AppText>
        </View>
        <Tag label={t('editor.recovery.tag')} tone="draft" />
      </View>
      {taxonomyString !== '' && <CodeBox text={taxonomyString} numberOfLines={2} />}
      <View style={styles.row}>
        <Button
          label={t('common.discard')}
          variant="secondary"
          isLoading={discard.isPending}
          onPress={requestDiscard}
          style={styles.fill}
        />
        <Button label={t('editor.recovery.resume')} onPress={resumeEdit} style={styles.fill} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderColor: colors.draft},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  fill: {flex: 1},
});
