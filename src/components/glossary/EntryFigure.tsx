import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CodeBox} from '@/components/common/CodeBox';
import {Tag} from '@/components/common/Tag';
import {Illustration} from '@/components/illustrations/Illustration';
import {colors, radii, spacing} from '@/theme/tokens';
import type {GlossaryEntry} from '@/types/glossary';

/** Leaves room for the definition under the illustration on a small phone. */
const WINDOW_HEIGHT_FRACTION = 0.22;
const MIN_ILLUSTRATION_SIZE = 120;
const MAX_ILLUSTRATION_SIZE = 240;

interface EntryFigureProps {
  entry: GlossaryEntry;
}

/** The illustration of an entry, captioned with its attribute and code. */
export function EntryFigure({entry}: EntryFigureProps): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const illustrationSize = Math.min(
    Math.max(Math.round(height * WINDOW_HEIGHT_FRACTION), MIN_ILLUSTRATION_SIZE),
    MAX_ILLUSTRATION_SIZE,
  );
  return (
    <View style={styles.figure}>
      <Illustration entryId={entry.id} size={illustrationSize} />
      <View style={styles.caption}>
        <Tag label={t(`fields.attributes.${entry.attribute}`)} />
        {entry.code !== null && (
          <CodeBox text={entry.code} accessibilityLabel={t('glossary.code')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    alignItems: 'center',
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  caption: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
