import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/common/Button';
import {Sheet} from '@/components/overlay/Sheet';
import {OptionList} from './OptionList';
import type {AttributeField} from './useAttributeField';

/** A shorter list fits on a small phone without scrolling. */
const MIN_SEARCHABLE_OPTION_COUNT = 6;

interface OptionSheetProps {
  field: AttributeField;
  onClose: () => void;
}

export function OptionSheet({
  field: {label, value, options, setCode},
  onClose,
}: OptionSheetProps): ReactElement {
  const {t} = useTranslation();
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function selectCode(code: string | null): void {
    setCode(code);
    onClose();
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      isScrollable={false}
      isTall={isSearchable}
      footer={
        value && (
          <Button
            label={t('editor.clearValue')}
            variant="secondary"
            onPress={() => selectCode(null)}
          />
        )
      }
    >
      <OptionList
        options={options}
        selectedCode={value?.code}
        isSearchable={isSearchable}
        onSelect={selectCode}
      />
    </Sheet>
  );
}
