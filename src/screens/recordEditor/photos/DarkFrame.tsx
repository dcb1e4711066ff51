import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import {Overlay} from '@/components/overlay/Overlay';
import {colors, sizes, spacing} from '@/theme/tokens';

interface DarkFrameProps {
  title: string;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The full-screen black overlay of the camera and the photo viewer. */
export function DarkFrame({title, footer, onClose, children}: DarkFrameProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Overlay onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <SafeAreaView style={styles.frame}>
        <View style={styles.header}>
          <IconButton
            icon="close"
            label={t('common.close')}
            color="textInverse"
            onPress={onClose}
          />
          <AppText
            role="heading"
            aria-live="polite"
            variant="bodyMedium"
            color="textInverse"
            isCentered
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        <View style={styles.content}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, backgroundColor: colors.black},
  header: {flexDirection: 'row', alignItems: 'center', padding: spacing.xs},
  title: {flex: 1, marginRight: sizes.touchTarget},
  content: {flex: 1, justifyContent: 'center', overflow: 'hidden'},
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg},
});
