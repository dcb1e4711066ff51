import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {RadioRow} from '@/components/common/RadioRow';
import {Sheet} from '@/components/overlay/Sheet';

export interface TargetOption {
  /** Null for a new project. */
  projectId: string | null;
  label: string;
  description: string;
}

interface TargetSheetProps {
  options: TargetOption[];
  selectedProjectId: string | null;
  onSelect: (projectId: string | null) => void;
  onClose: () => void;
}

export function TargetSheet({
  options,
  selectedProjectId,
  onSelect,
  onClose,
}: TargetSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet title={t('projectImport.target')} isScrollable={false} onClose={onClose}>
      <FlatList
        data={options}
        keyExtractor={option => option.projectId ?? 'new'}
        renderItem={({item}) => (
          <RadioRow
            label={item.label}
            description={item.description}
            isSelected={item.projectId === selectedProjectId}
            onPress={() => onSelect(item.projectId)}
          />
        )}
        style={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0},
});
