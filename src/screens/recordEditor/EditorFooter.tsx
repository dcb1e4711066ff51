import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomBar} from '@/components/common/BottomBar';
import {Button} from '@/components/common/Button';
import {useEditState, useViewState} from './editorContext';
import {CameraButton} from './photos/CameraButton';

interface EditorFooterProps {
  onSave: () => void;
}

export function EditorFooter({onSave}: EditorFooterProps): ReactElement {
  const {t} = useTranslation();
  const isClosing = useEditState(state => state.phase === 'closing');
  const openOverlay = useViewState(state => state.openOverlay);

  return (
    <BottomBar>
      <Button
        label={t('editor.favourites.button')}
        icon="star-outline"
        variant="secondary"
        onPress={() => openOverlay('favourites')}
        style={styles.button}
      />
      <CameraButton />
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
