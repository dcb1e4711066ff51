import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {setFormAttribute} from '@/domain/recordForm/attributeEdits';
import {listAllowedChoices, type EssentialFieldName} from '@/domain/recordForm/essentialChoices';
import {areValuesEqual} from '@/domain/taxonomy/attributes';
import {describeAttributeValue} from '@/i18n/describeAttribute';
import {useSettingsStore} from '@/stores/settingsStore';
import {sizes, spacing} from '@/theme/tokens';
import type {AttributeValue, FieldKey} from '@/types/taxonomy';
import {useEditState} from '../editorContext';
import {AttributeFrame} from '../fields/AttributeFrame';
import {OptionSheet} from '../fields/OptionSheet';
import {useAttributeField} from '../fields/useAttributeField';
import {useFieldError} from '../fields/useFieldError';
import {ChoiceTile} from './ChoiceTile';
import {StoreysSheet} from './StoreysSheet';

/** Above this font scale, long words no longer fit the narrow tiles. */
const MAX_NARROW_TILE_FONT_SCALE = 1.1;

interface EssentialFieldProps {
  name: EssentialFieldName;
  fieldKey: FieldKey;
}

/** A value that is not among the choices is shown on the "More" tile, so that no choice moves. */
export function EssentialField({name, fieldKey}: EssentialFieldProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const settings = useSettingsStore(state => state.settings);
  const rankedChoices = useEditState(state => state.session.essentialChoices[name]);
  const updateForm = useEditState(state => state.updateForm);
  const field = useAttributeField(fieldKey);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const error = useFieldError(fieldKey, isSheetOpen);

  const choices = listAllowedChoices(rankedChoices, field.options);
  const otherValue = choices.some(choice => areValuesEqual(choice, field.value))
    ? undefined
    : field.value;
  const isStoreys = name === 'storeys_above_ground';
  const isWide = fontScale > MAX_NARROW_TILE_FONT_SCALE && !isStoreys;
  const tileStyle = isWide ? styles.wideTile : tileStyles[name];
  const closeSheet = (): void => setIsSheetOpen(false);

  function getTileLabel(value: AttributeValue): string {
    return t(`editor.shortLabels.${value.code}`, {
      defaultValue: describeAttributeValue(fieldKey, value, t, settings),
    });
  }

  return (
    <AttributeFrame fieldKey={fieldKey} label={field.label} error={error}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.grid, isStoreys && styles.denseGrid]}
      >
        {choices.map(choice => (
          <ChoiceTile
            key={choice.num1 ?? choice.code}
            label={getTileLabel(choice)}
            illustrationId={name === 'lateral_system' ? choice.code : undefined}
            isSelected={areValuesEqual(choice, field.value)}
            onPress={() => updateForm(form => setFormAttribute(form, fieldKey, choice))}
            style={tileStyle}
          />
        ))}
        <ChoiceTile
          label={otherValue ? getTileLabel(otherValue) : t('editor.more')}
          menuLabel={t('editor.moreFor', {field: field.label})}
          isSelected={otherValue !== undefined}
          onPress={() => setIsSheetOpen(true)}
          style={[tileStyle, isStoreys && styles.moreStoreysTile]}
        />
      </View>
      {isSheetOpen &&
        (isStoreys ? (
          <StoreysSheet onClose={closeSheet} />
        ) : (
          <OptionSheet field={field} onClose={closeSheet} />
        ))}
    </AttributeFrame>
  );
}

/** No width depends on a label. */
const tileStyles = StyleSheet.create({
  material_type: {width: '30%'},
  lateral_system: {width: '22%'},
  storeys_above_ground: {width: sizes.touchTarget},
  occupancy_type: {width: '30%'},
});

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  denseGrid: {gap: spacing.xs},
  wideTile: {width: '45%'},
  moreStoreysTile: {width: 64},
});
