import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/common/Button';
import {Sheet} from '@/components/overlay/Sheet';
import {EditorContext, useEditorStores} from '../editorContext';
import {NumericField} from '../fields/NumericField';

interface StoreysSheetProps {
  onClose: () => void;
}

export function StoreysSheet({onClose}: StoreysSheetProps): ReactElement {
  const {t} = useTranslation();
  // A sheet renders in a portal, outside the editor's provider.
  const stores = useEditorStores();
  return (
    <Sheet
      title={t('fields.attributes.HEIGHT')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <EditorContext value={stores}>
        <NumericField fieldKey="storeys_above_ground" isStandalone />
      </EditorContext>
    </Sheet>
  );
}
