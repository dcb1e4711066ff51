import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Card} from '@/components/common/Card';
import {IconButton} from '@/components/common/IconButton';
import {TextField} from '@/components/common/TextField';
import {Touchable} from '@/components/common/Touchable';
import {PhotoImage} from '@/components/photos/PhotoImage';
import {MAX_COMMENT_LENGTH} from '@/constants/limits';
import {removePhoto, setPhotoCaption} from '@/domain/recordForm/photoEdits';
import {useFormatters} from '@/hooks/useFormatters';
import {useOverlay} from '@/hooks/useOverlay';
import {colors, radii, spacing} from '@/theme/tokens';
import type {Photo} from '@/types/record';
import {useEditState} from '../editorContext';
import {useInputFocus} from '../fields/useInputFocus';

const THUMBNAIL_SIZE = 96;

interface PhotoCardProps {
  photo: Photo;
  index: number;
  onView: (index: number) => void;
}

export const PhotoCard = memo(function PhotoCard({
  photo,
  index,
  onView,
}: PhotoCardProps): ReactElement {
  const {t} = useTranslation();
  const {requestConfirmation} = useOverlay();
  const {formatDateTime} = useFormatters();
  const updateForm = useEditState(state => state.updateForm);
  const {focusProps} = useInputFocus();
  const number = index + 1;

  async function requestDeletion(): Promise<void> {
    if (
      await requestConfirmation({
        title: t('photos.deleteTitle'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      updateForm(form => removePhoto(form, photo.id));
    }
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('photos.view', {number})}
        onPress={() => onView(index)}
        style={styles.thumbnail}
      >
        <PhotoImage photo={photo} style={styles.thumbnail} />
      </Touchable>
      <View style={styles.fill}>
        <View style={styles.header}>
          <AppText variant="label" color="textSecondary" style={styles.fill}>
            {formatDateTime(photo.takenAt)}
          </AppText>
          <IconButton
            icon="trash-can-outline"
            label={t('photos.delete', {number})}
            color="textSecondary"
            onPress={requestDeletion}
          />
        </View>
        <TextField
          {...focusProps}
          label={t('photos.captionFor', {number})}
          isLabelHidden
          placeholder={t('photos.caption')}
          value={photo.caption}
          maxLength={MAX_COMMENT_LENGTH}
          onChangeText={caption => updateForm(form => setPhotoCaption(form, photo.id, caption))}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: spacing.md},
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.input,
    backgroundColor: colors.secondary,
  },
  header: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
});
