import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {spacing} from '@/theme/tokens';

interface EntrySectionProps {
  heading: string;
  text: string;
}

export function EntrySection({heading, text}: EntrySectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="labelBold" color="textSecondary">
        {heading}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.xs},
});
