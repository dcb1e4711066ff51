import {useCallback, useState} from 'react';
import type {MergeChoice, MergeChoices, ReviewItem} from '@/types/projectImport';

export interface MergeChoiceControl {
  choices: MergeChoices;
  setChoice: (key: string, choice: MergeChoice) => void;
  /** A null `choice` restores the default of each item. */
  setAllChoices: (items: readonly ReviewItem[], choice: MergeChoice | null) => void;
}

export function useMergeChoices(): MergeChoiceControl {
  const [choices, setChoices] = useState<MergeChoices>(new Map());

  const setChoice = useCallback(
    (key: string, choice: MergeChoice) =>
      setChoices(previous => new Map(previous).set(key, choice)),
    [],
  );

  function setAllChoices(items: readonly ReviewItem[], choice: MergeChoice | null): void {
    const nextChoices = new Map(choices);
    for (const {key} of items) {
      if (choice === null) {
        nextChoices.delete(key);
      } else {
        nextChoices.set(key, choice);
      }
    }
    setChoices(nextChoices);
  }

  return {choices, setChoice, setAllChoices};
}
