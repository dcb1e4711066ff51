import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, type ColorName} from '@/theme/tokens';
import {maxFontScales} from '@/theme/typography';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export type TagTone = 'neutral' | 'complete' | 'draft' | 'info' | 'accent';

interface TagProps {
  label: string;
  tone?: TagTone;
  icon?: IconName;
}

export function Tag({label, tone = 'neutral', icon}: TagProps): ReactElement {
  const color: ColorName = tone === 'neutral' ? 'textOnTint' : tone;
  return (
    <View style={[styles.tag, {backgroundColor: colors[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="tag"
        maxFontSizeMultiplier={maxFontScales.bar}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  label: {flexShrink: 1},
});
