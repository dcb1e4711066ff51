import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {SafeAreaScope} from '@/components/common/SafeAreaScope';
import {ProjectMap} from '@/components/map/ProjectMap';
import {Sheet} from '@/components/overlay/Sheet';
import {movePoint} from '@/domain/recordForm/detailEdits';
import {useServices} from '@/hooks/useServices';
import {findFootprintArea} from '@/services/unsavedEdits/findFootprintArea';
import {spacing} from '@/theme/tokens';
import type {Coordinate} from '@/types/geometry';
import {useEditState} from '../editorContext';
import {useRecordHighlight} from './useRecordHighlight';

interface MovePointSheetProps {
  onClose: () => void;
}

export function MovePointSheet({onClose}: MovePointSheetProps): ReactElement {
  const {t} = useTranslation();
  const {database} = useServices();
  const {projectId, id} = useEditState(state => state.session.record);
  const location = useEditState(state => state.form.location);
  const updateForm = useEditState(state => state.updateForm);
  const [movedCoordinate, setMovedCoordinate] = useState<Coordinate | null>(null);
  const highlight = useRecordHighlight(id, movedCoordinate ?? location);
  const move = useMutation({
    mutationFn: (coordinate: Coordinate) => findFootprintArea(database, projectId, coordinate),
    onSuccess: (footprintAreaM2, coordinate) => {
      updateForm(form => movePoint(form, coordinate, footprintAreaM2));
      onClose();
    },
  });

  return (
    <Sheet
      title={t('editor.location.move')}
      onClose={onClose}
      isScrollable={false}
      isTall
      footer={
        <Button
          label={t('editor.location.confirm')}
          isLoading={move.isPending}
          onPress={() => (movedCoordinate ? move.mutate(movedCoordinate) : onClose())}
        />
      }
    >
      <AppText variant="label" color="textSecondary" style={styles.hint}>
        {t('editor.location.moveHint')}
      </AppText>
      <View style={styles.map}>
        <SafeAreaScope top={0} right={0} bottom={0} left={0}>
          <ProjectMap
            projectId={projectId}
            highlight={highlight}
            onHighlightDrag={setMovedCoordinate}
            onPress={setMovedCoordinate}
          />
        </SafeAreaScope>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: {paddingHorizontal: spacing.lg},
  map: {flex: 1, overflow: 'hidden', marginVertical: spacing.sm},
});
