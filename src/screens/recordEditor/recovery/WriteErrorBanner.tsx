import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '@/components/common/Banner';
import {getErrorMessage} from '@/i18n/getErrorMessage';
import {spacing} from '@/theme/tokens';
import {useEditState} from '../editorContext';

export function WriteErrorBanner(): ReactElement | null {
  const {t} = useTranslation();
  const writeError = useEditState(state => state.writeError);
  if (writeError === null) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        tone="error"
        message={t('editor.writeFailed', {reason: getErrorMessage(writeError, t)})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
});
