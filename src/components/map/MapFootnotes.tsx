import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {mapColors} from '@/theme/mapColors';
import {colors, radii, spacing} from '@/theme/tokens';

interface MapFootnotesProps {
  attribution: string | null;
  isTruncated: boolean;
}

export function MapFootnotes({attribution, isTruncated}: MapFootnotesProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.column}>
      {isTruncated && (
        <View style={styles.hint}>
          <Icon name="magnify-plus-outline" size={18} color="textInverse" />
          <AppText
            variant="labelMedium"
            color="textInverse"
            aria-live="polite"
            style={styles.hintText}
          >
            {t('map.zoomInHint')}
          </AppText>
        </View>
      )}
      {attribution !== null && (
        <AppText variant="caption" style={styles.attribution}>
          {attribution}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, alignItems: 'flex-start', gap: spacing.xs, pointerEvents: 'none'},
  hint: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
  hintText: {flexShrink: 1},
  attribution: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: mapColors.attributionBackground,
  },
});
