import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Illustration} from '@/components/illustrations/Illustration';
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

/** `compact` gives each field one row, so that a small phone shows all four without scrolling. */
export type EssentialsLayout = 'regular' | 'compact' | 'largeText';

const COMPACT_CHOICE_COUNT = 3;
const COMPACT_ILLUSTRATION_SIZE = 28;

interface EssentialFieldProps {
  name: EssentialFieldName;
  fieldKey: FieldKey;
  layout: EssentialsLayout;
}

/** No width depends on a label. */
function getTileStyles(
  name: EssentialFieldName,
  layout: EssentialsLayout,
): Record<'choice' | 'more', ViewStyle> {
  if (name === 'storeys_above_ground') {
    return {choice: {width: sizes.touchTarget}, more: {width: 64}};
  }
  if (layout === 'compact') {
    return {choice: {width: '25%'}, more: {width: sizes.touchTarget, flexGrow: 0}};
  }
  const regularWidth = name === 'lateral_system' ? '22%' : '30%';
  const width = layout === 'largeText' ? '45%' : regularWidth;
  return {choice: {width}, more: {width}};
}

/** A value that is not among the choices selects the "More" tile, so that no choice moves. */
export function EssentialField({name, fieldKey, layout}: EssentialFieldProps): ReactElement {
  const {t} = useTranslation();
  const settings = useSettingsStore(state => state.settings);
  const rankedChoices = useEditState(state => state.session.essentialChoices[name]);
  const updateForm = useEditState(state => state.updateForm);
  const field = useAttributeField(fieldKey);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const error = useFieldError(fieldKey, isSheetOpen);

  const isStoreys = name === 'storeys_above_ground';
  const isCompact = layout === 'compact' && !isStoreys;
  const allowedChoices = listAllowedChoices(rankedChoices, field.options);
  const choices = isCompact ? allowedChoices.slice(0, COMPACT_CHOICE_COUNT) : allowedChoices;
  const otherValue = choices.some(choice => areValuesEqual(choice, field.value))
    ? undefined
    : field.value;
  const otherLabel = otherValue && getTileLabel(otherValue);
  const tileStyles = getTileStyles(name, layout);
  const closeSheet = (): void => setIsSheetOpen(false);

  function getTileLabel(value: AttributeValue): string {
    return t(`editor.shortLabels.${value.code}`, {
      defaultValue: describeAttributeValue(fieldKey, value, t, settings),
    });
  }

  return (
    <AttributeFrame
      fieldKey={fieldKey}
      label={field.label}
      valueLabel={isCompact ? otherLabel : undefined}
      error={error}
    >
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.grid, (isStoreys || isCompact) && styles.denseGrid]}
      >
        {choices.map(choice => (
          <ChoiceTile
            key={choice.num1 ?? choice.code}
            label={getTileLabel(choice)}
            illustration={
              name === 'lateral_system' && (
                <Illustration
                  entryId={choice.code}
                  size={isCompact ? COMPACT_ILLUSTRATION_SIZE : sizes.thumbnail}
                />
              )
            }
            isSelected={areValuesEqual(choice, field.value)}
            onPress={() => updateForm(form => setFormAttribute(form, fieldKey, choice))}
            style={tileStyles.choice}
          />
        ))}
        <ChoiceTile
          label={otherLabel && !isCompact ? otherLabel : t('editor.more')}
          menuLabel={t('editor.moreFor', {field: field.label})}
          isSelected={otherValue !== undefined}
          onPress={() => setIsSheetOpen(true)}
          style={tileStyles.more}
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

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  denseGrid: {gap: spacing.xs},
});
