import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {EditorTarget} from '@/types/record';

/** Returns to an editor that is already in the stack, so that two never edit the same record. */
export function useOpenEditor(projectId: string): (target: EditorTarget) => void {
  const navigation = useNavigation();
  return useCallback(
    target => {
      // The second tap of a double tap would replace the record of the editor that is opening.
      if (navigation.isFocused()) {
        navigation.navigate('RecordEditor', {projectId, target}, {pop: true});
      }
    },
    [navigation, projectId],
  );
}
