import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CodeBox} from '@/components/common/CodeBox';
import {LabelValueRow} from '@/components/common/LabelValueRow';
import {Sheet} from '@/components/overlay/Sheet';
import {hasSeparateDirections} from '@/domain/taxonomy/attributes';
import {FIELDS} from '@/domain/taxonomy/fields';
import {buildTaxonomyString} from '@/domain/taxonomy/taxonomyString';
import {describeAttributeValue, getFieldLabel} from '@/i18n/describeAttribute';
import {useSettingsStore} from '@/stores/settingsStore';
import type {Favourite} from '@/types/record';

interface FavouriteValuesSheetProps {
  favourite: Favourite;
  onClose: () => void;
}

export function FavouriteValuesSheet({
  favourite,
  onClose,
}: FavouriteValuesSheetProps): ReactElement {
  const {name, attributes} = favourite;
  const {t} = useTranslation();
  const settings = useSettingsStore(state => state.settings);
  const taxonomyString = buildTaxonomyString(attributes);
  const isAxisShown = hasSeparateDirections(attributes);
  return (
    <Sheet title={name} onClose={onClose}>
      {taxonomyString !== '' && <CodeBox text={taxonomyString} />}
      {FIELDS.filter(({axis}) => isAxisShown || axis !== 'y').map(({key}) => {
        const value = attributes[key];
        return (
          value && (
            <LabelValueRow
              key={key}
              label={getFieldLabel(key, t, isAxisShown)}
              value={describeAttributeValue(key, value, t, settings)}
            />
          )
        );
      })}
    </Sheet>
  );
}
