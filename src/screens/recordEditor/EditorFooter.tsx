import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomBar} from '@/components/common/BottomBar';
import {Button} from '@/components/common/Button';
import {IconButton} from '@/components/common/IconButton';
import {useEditState, useViewState} from './editorContext';
import {usePhotoSources} from './photos/usePhotoSources';

interface EditorFooterProps {
  onSave: () => void;
}

export function EditorFooter({onSave}: EditorFooterProps): ReactElement {
  const {t} = useTranslation();
  const isClosing = useEditState(state => state.phase === 'closing');
  const openOverlay = useViewState(state => state.openOverlay);
  const {openCamera} = usePhotoSources();
  return (
    <BottomBar>
      <Button
        label={t('editor.favourites.button')}
        icon="star-outline"
        variant="secondary"
        onPress={() => openOverlay('favourites')}
        style={styles.button}
      />
      <IconButton
        icon="camera-outline"
        label={t('photos.openCamera')}
        variant="filled"
        onPress={openCamera}
      />
      <Button
        label={t('common.save')}
        isLoading={isClosing}
        onPress={onSave}
        style={styles.button}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});
