import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {CodeBox} from '@/components/common/CodeBox';
import {buildTaxonomyString} from '@/domain/taxonomy/taxonomyString';
import {spacing} from '@/theme/tokens';
import {useEditState} from './editorContext';

/** A long string scrolls sideways: wrapping would move the form under the user's finger. */
export function TaxonomyPreview(): ReactElement {
  const {t} = useTranslation();
  const attributes = useEditState(state => state.form.content.attributes);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <CodeBox
        text={buildTaxonomyString(attributes) || t('editor.emptyTaxonomyString')}
        accessibilityLabel={t('editor.taxonomyString')}
        numberOfLines={1}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0},
  content: {flexGrow: 1, flexDirection: 'column', paddingHorizontal: spacing.lg},
});
