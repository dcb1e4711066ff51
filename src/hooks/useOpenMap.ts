import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {showOnMap} from '@/stores/mapTargetStore';
import type {MapTarget} from '@/types/map';

/** Returns to the Map screen if it is in the stack, and pushes it otherwise. */
export function useOpenMap(projectId: string): (target?: MapTarget) => void {
  const navigation = useNavigation();
  return useCallback(
    target => {
      if (target) {
        showOnMap(projectId, target);
      }
      navigation.navigate('Map', {projectId}, {pop: true});
    },
    [navigation, projectId],
  );
}
