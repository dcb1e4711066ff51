import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useOverlay} from '@/hooks/useOverlay';

/** Asks before the screen closes with choices that have not been applied. */
export function useReviewLeaveGuard(hasChoices: boolean): void {
  const {t} = useTranslation();
  const {requestConfirmation} = useOverlay();
  const navigation = useNavigation();
  usePreventRemove(hasChoices, async ({data}) => {
    const isConfirmed = await requestConfirmation({
      title: t('projectImport.leaveTitle'),
      message: t('projectImport.leaveMessage'),
      confirmLabel: t('projectImport.leave'),
      cancelLabel: t('projectImport.keepReviewing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
