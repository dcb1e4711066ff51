import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {EmptyState} from '@/components/common/EmptyState';
import {useCurrentTime} from '@/hooks/useCurrentTime';
import {UnsavedEditList} from '@/screens/recordEditor/recovery/UnsavedEditList';
import {sizes, spacing} from '@/theme/tokens';
import type {ProjectListItem} from '@/types/project';
import {ProjectCard} from './ProjectCard';

interface ProjectListProps {
  projects: ProjectListItem[];
  onPress: (project: ProjectListItem) => void;
  onMenuPress: (project: ProjectListItem) => void;
}

export function ProjectList({projects, onPress, onMenuPress}: ProjectListProps): ReactElement {
  const {t} = useTranslation();
  const currentTime = useCurrentTime();
  return (
    <FlatList
      data={projects}
      keyExtractor={project => project.id}
      renderItem={({item}) => (
        <ProjectCard
          project={item}
          currentTime={currentTime}
          onPress={() => onPress(item)}
          onMenuPress={() => onMenuPress(item)}
        />
      )}
      ListHeaderComponent={UnsavedEditList}
      ListEmptyComponent={
        <EmptyState
          icon="office-building-marker-outline"
          message={t('projects.empty')}
          description={t('projects.emptyDescription')}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.floatingBarClearance,
  },
});
