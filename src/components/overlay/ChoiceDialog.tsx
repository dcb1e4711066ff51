import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {ScrollContent} from '@/components/common/ScrollContent';
import type {ChoiceRequest} from '@/hooks/useOverlay';
import {spacing} from '@/theme/tokens';
import {DialogFrame} from './DialogFrame';
import {Overlay} from './Overlay';

interface ChoiceDialogProps extends ChoiceRequest<unknown> {
  /** Receives null when the dialog is dismissed. */
  onChoose: (choiceIndex: number | null) => void;
}

export function ChoiceDialog({title, message, choices, onChoose}: ChoiceDialogProps): ReactElement {
  const isPair = choices.length === 2;
  const dismissDialog = (): void => onChoose(null);
  return (
    <Overlay onClose={dismissDialog}>
      <DialogFrame label={title} onBackdropPress={dismissDialog}>
        <ScrollContent style={styles.scrollView} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && <AppText color="textOnTint">{message}</AppText>}
        </ScrollContent>
        <View style={[styles.buttons, isPair && styles.buttonPair]}>
          {choices.map(({label, variant = 'secondary'}, index) => (
            <Button
              key={index}
              label={label}
              variant={variant}
              onPress={() => onChoose(index)}
              style={isPair && styles.pairedButton}
            />
          ))}
        </View>
      </DialogFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0},
  content: {gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.md},
  buttons: {gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.sm},
  buttonPair: {flexDirection: 'row', flexWrap: 'wrap'},
  pairedButton: {minWidth: '40%', flexGrow: 1},
});
