import type {ReactElement, ReactNode} from 'react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import {ScrollContent} from '@/components/common/ScrollContent';
import {useIsWideLayout} from '@/hooks/useIsWideLayout';
import {spacing} from '@/theme/tokens';
import {maxFontScales} from '@/theme/typography';
import {BottomSheetFrame} from './BottomSheetFrame';
import {DialogFrame} from './DialogFrame';
import {Overlay} from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** False for a list that pads and scrolls itself. Unless `isTall`, give it `flexGrow: 0`. */
  isScrollable?: boolean;
  /** Takes the full height, so that filtering a list does not resize the sheet. */
  isTall?: boolean;
  children: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a tablet. Visible while it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  isScrollable = true,
  isTall,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  // Fixed at mount: changing the frame on rotation would remount the content and lose its state.
  const [isDialog] = useState(useIsWideLayout());

  const header = (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={maxFontScales.bar}
        numberOfLines={3}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} color="textSecondary" onPress={onClose} />
    </View>
  );
  const contentStyle = [styles.content, isTall && styles.tallContent];
  const body = (
    <>
      {isScrollable ? (
        <ScrollContent style={contentStyle} contentContainerStyle={styles.scrollContent}>
          {children}
        </ScrollContent>
      ) : (
        <View style={contentStyle}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );

  return (
    <Overlay onClose={onClose}>
      {isDialog ? (
        <DialogFrame label={title} isTall={isTall} onBackdropPress={onClose}>
          {header}
          {body}
        </DialogFrame>
      ) : (
        <BottomSheetFrame label={title} header={header} isTall={isTall} onClose={onClose}>
          {body}
        </BottomSheetFrame>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: {flex: 1, paddingVertical: spacing.sm},
  scrollContent: {paddingTop: spacing.xs},
  // Unlike CSS, React Native expands a content-sized parent for a child that can grow.
  content: {flexGrow: 0, flexShrink: 1},
  tallContent: {flexGrow: 1},
  footer: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm},
});
