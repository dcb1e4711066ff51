import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/common/Card';
import {SwitchRow} from '@/components/common/SwitchRow';
import {setDirectionsSeparate} from '@/domain/recordForm/attributeEdits';
import {useEditState} from '../editorContext';
import {useConfirmedUpdate} from '../useConfirmedUpdate';

export function DirectionSwitch(): ReactElement {
  const {t} = useTranslation();
  const areDirectionsSeparate = useEditState(state => state.form.areDirectionsSeparate);
  const confirmUpdate = useConfirmedUpdate();

  function handleChange(isSame: boolean): void {
    void confirmUpdate(form => setDirectionsSeparate(form, !isSame), {
      title: t('editor.directions.joinTitle'),
      confirmLabel: t('editor.directions.joinConfirm'),
    });
  }

  return (
    <Card isPadded={false}>
      <SwitchRow
        label={t('editor.directions.same')}
        value={!areDirectionsSeparate}
        onChange={handleChange}
      />
    </Card>
  );
}
