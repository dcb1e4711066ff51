import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {ProgressBar} from '@/components/common/ProgressBar';
import {ScrollContent} from '@/components/common/ScrollContent';
import {useFormatters} from '@/hooks/useFormatters';
import {spacing} from '@/theme/tokens';
import {DialogFrame} from './DialogFrame';
import {Overlay} from './Overlay';

interface ProgressDialogProps {
  title: string;
  message?: string;
  /** From 0 to 1, or null while the total is unknown. */
  fraction: number | null;
  /** Absent in a phase that cannot be cancelled. */
  onCancel?: () => void;
}

/** A tap outside the dialog does not cancel the operation. */
export function ProgressDialog({
  title,
  message,
  fraction,
  onCancel,
}: ProgressDialogProps): ReactElement {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const handleCancel = (): void => onCancel?.();
  return (
    <Overlay onClose={handleCancel}>
      <DialogFrame label={title}>
        <ScrollContent style={styles.scrollView} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <View style={styles.status}>
            <AppText color="textSecondary" style={styles.message}>
              {message}
            </AppText>
            {fraction !== null && <AppText variant="bodyBold">{formatPercent(fraction)}</AppText>}
          </View>
          <ProgressBar fraction={fraction} label={title} />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            isDisabled={!onCancel}
            onPress={handleCancel}
            style={styles.button}
          />
        </ScrollContent>
      </DialogFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0},
  content: {padding: spacing.xl, paddingTop: spacing.md},
  status: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
  message: {flex: 1},
  button: {marginTop: spacing.md},
});
