import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/common/IconButton';
import {Tag} from '@/components/common/Tag';
import {getRecordStatus} from '@/domain/record/recordStatus';
import {useEditState, useViewState} from './editorContext';

export function HeaderActions(): ReactElement {
  const {t} = useTranslation();
  const status = useEditState(state => getRecordStatus(state.form.content.attributes));
  const openOverlay = useViewState(state => state.openOverlay);
  return (
    <>
      <Tag label={t(`fields.statuses.${status}`)} tone={status} />
      <IconButton
        icon="dots-vertical"
        label={t('common.moreOptions')}
        onPress={() => openOverlay('menu')}
      />
    </>
  );
}
