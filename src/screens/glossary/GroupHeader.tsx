import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {rowStyles} from '@/components/common/rowStyles';
import {Touchable} from '@/components/common/Touchable';
import {Illustration} from '@/components/illustrations/Illustration';
import {colors, sizes, spacing} from '@/theme/tokens';
import type {GlossaryGroup} from '@/types/glossary';

interface GroupHeaderProps {
  group: GlossaryGroup;
  isExpanded: boolean;
  onPress: () => void;
}

export function GroupHeader({group, isExpanded, onPress}: GroupHeaderProps): ReactElement {
  const {t} = useTranslation();
  const [overviewEntry] = group.entries;
  const name = t(`fields.attributes.${group.attribute}`);
  const countLabel = t('glossary.termCount', {count: group.entries.length});
  return (
    <Touchable
      aria-label={`${name}, ${countLabel}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[rowStyles.row, styles.header, isExpanded && styles.expanded]}
    >
      {overviewEntry && <Illustration entryId={overviewEntry.id} size={sizes.illustration} />}
      <View style={rowStyles.fill}>
        <AppText variant="cardTitle">{name}</AppText>
        <AppText variant="label" color="textOnTint">
          {countLabel}
        </AppText>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textOnTint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: spacing.md, backgroundColor: colors.surface},
  expanded: {backgroundColor: colors.neutralTint},
});
