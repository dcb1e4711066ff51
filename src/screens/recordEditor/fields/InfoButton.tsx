import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {IconButton} from '@/components/common/IconButton';
import {GlossaryEntrySheet} from '@/components/glossary/GlossaryEntrySheet';

interface InfoButtonProps {
  entryId: string;
  /** The label of the field or the value that the entry explains. */
  name: string;
  style?: StyleProp<ViewStyle>;
}

export function InfoButton({entryId, name, style}: InfoButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="information-outline"
        label={t('editor.about', {name})}
        color="textSecondary"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && <GlossaryEntrySheet entryId={entryId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
