import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUnsavedEdits} from '@/hooks/useUnsavedEdits';
import {spacing} from '@/theme/tokens';
import {UnsavedEditCard} from './UnsavedEditCard';

/** Offers to resume or discard the edits that were open when the app was killed. */
export function UnsavedEditList(): ReactElement {
  const {data: edits = []} = useUnsavedEdits();
  return (
    <View style={styles.list}>
      {edits.map(edit => (
        <UnsavedEditCard key={`${edit.projectId}/${edit.recordId}`} edit={edit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
});
