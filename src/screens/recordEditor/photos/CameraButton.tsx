import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import {colors, radii, spacing} from '@/theme/tokens';
import {maxFontScales} from '@/theme/typography';
import {useEditState} from '../editorContext';
import {usePhotoSources} from './usePhotoSources';

/** Carries the photo count, because the Photos tab is the last and rarely in view. */
export function CameraButton(): ReactElement {
  const {t} = useTranslation();
  const {openCamera} = usePhotoSources();
  const photoCount = useEditState(state => state.form.photos.length);

  return (
    <View>
      <IconButton
        icon="camera-outline"
        label={t('photos.openCamera')}
        variant="filled"
        onPress={openCamera}
      />
      {photoCount > 0 && (
        <View style={styles.badge}>
          <AppText
            aria-label={t('photos.count', {count: photoCount})}
            variant="tag"
            color="textInverse"
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {photoCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
});
