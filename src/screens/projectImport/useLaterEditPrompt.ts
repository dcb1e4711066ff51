import {useTranslation} from 'react-i18next';
import {useOverlay} from '@/hooks/useOverlay';
import type {DeletionItem, MergeChoices} from '@/types/projectImport';

/**
 * Returns a function that completes `choices` for each record that was edited after its deletion,
 * so that no default discards later work. It resolves to null if the user returns to the review.
 */
export function useLaterEditPrompt(
  deletions: readonly DeletionItem[],
): (choices: MergeChoices) => Promise<MergeChoices | null> {
  const {t} = useTranslation();
  const {requestChoice} = useOverlay();

  return async choices => {
    const undecided = deletions.filter(item => item.laterEditAt !== null && !choices.has(item.key));
    if (undecided.length === 0) {
      return choices;
    }
    const choice = await requestChoice({
      title: t('projectImport.laterEditTitle', {count: undecided.length}),
      message: t('projectImport.laterEditMessage', {count: undecided.length}),
      choices: [
        {value: 'keep', label: t('projectImport.keepAndContinue'), variant: 'primary'},
        {value: 'delete', label: t('projectImport.deleteAndContinue'), variant: 'accent'},
        {value: null, label: t('projectImport.keepReviewing')},
      ],
    });
    return choice && new Map([...choices, ...undecided.map(({key}) => [key, choice] as const)]);
  };
}
