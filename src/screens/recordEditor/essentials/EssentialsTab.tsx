import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View, type ScaledSize} from 'react-native';
import {ESSENTIAL_FIELD_NAMES} from '@/domain/recordForm/essentialChoices';
import {getField, getFieldKeys} from '@/domain/taxonomy/fields';
import {spacing} from '@/theme/tokens';
import {useEditState} from '../editorContext';
import {EssentialField, type EssentialsLayout} from './EssentialField';

/** Above this font scale, long words no longer fit three tiles in a row. */
const MAX_REGULAR_FONT_SCALE = 1.1;
/** In a shorter window, the regular layout hides the whole occupancy field. */
const MIN_REGULAR_WINDOW_HEIGHT = 730;
/** Fits the longest Spanish word on each tile of a compact row, at a font scale of 1. */
const MIN_COMPACT_WINDOW_WIDTH = 360;

function selectLayout({width, height, fontScale}: ScaledSize): EssentialsLayout {
  if (fontScale > MAX_REGULAR_FONT_SCALE) {
    return 'largeText';
  }
  return height < MIN_REGULAR_WINDOW_HEIGHT && width >= MIN_COMPACT_WINDOW_WIDTH * fontScale
    ? 'compact'
    : 'regular';
}

export function EssentialsTab(): ReactElement {
  const areDirectionsSeparate = useEditState(state => state.form.areDirectionsSeparate);
  const layout = selectLayout(useWindowDimensions());
  return (
    <View style={layout === 'compact' ? styles.compactFields : styles.fields}>
      {ESSENTIAL_FIELD_NAMES.flatMap(name =>
        getFieldKeys(name)
          .filter(key => areDirectionsSeparate || getField(key).axis !== 'y')
          .map(key => <EssentialField key={key} name={name} fieldKey={key} layout={layout} />),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  compactFields: {gap: spacing.sm, marginVertical: -spacing.sm},
});
