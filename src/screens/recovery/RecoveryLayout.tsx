import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {EmptyState} from '@/components/common/EmptyState';
import type {IconName} from '@/components/common/Icon';
import {Screen} from '@/components/common/Screen';
import {ScrollContent} from '@/components/common/ScrollContent';
import {getTechnicalMessage} from '@/domain/errors/AppError';
import {sizes, spacing} from '@/theme/tokens';

interface RecoveryLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  error: unknown;
  children: ReactNode;
}

export function RecoveryLayout({
  icon,
  title,
  message,
  error,
  children,
}: RecoveryLayoutProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen background="surface">
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState icon={icon} message={title} description={message} />
        {children}
        <View style={styles.details}>
          <AppText variant="labelMedium" color="textSecondary">
            {t('recovery.technicalDetails')}
          </AppText>
          <AppText variant="code" color="textSecondary" selectable>
            {getTechnicalMessage(error)}
          </AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    flexGrow: 1,
    alignSelf: 'center',
  },
  details: {gap: spacing.xs, marginTop: spacing.md},
});
