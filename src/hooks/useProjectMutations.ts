import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import {createProject, deleteProject, renameProject} from '@/services/projects';
import type {Project, ProjectNames} from '@/types/project';
import {getProjectKey, PROJECT_LIST_KEY} from './queryKeys';
import {useInvalidateProject} from './useInvalidateProject';
import {useServices} from './useServices';

export function useCreateProject(): UseMutationResult<Project, Error, ProjectNames> {
  const context = useServices();
  const invalidateProject = useInvalidateProject();
  return useMutation({
    mutationFn: names => createProject(context, names),
    onSuccess: (project: Project) => invalidateProject(project.id),
  });
}

export function useRenameProject(projectId: string): UseMutationResult<void, Error, ProjectNames> {
  const context = useServices();
  const invalidateProject = useInvalidateProject();
  return useMutation({
    mutationFn: names => renameProject(context, projectId, names),
    onSuccess: () => invalidateProject(projectId),
  });
}

export function useDeleteProject(): UseMutationResult<void, Error, string> {
  const context = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: projectId => deleteProject(context, projectId),
    // Also on failure, because the rows are already deleted when removing the files fails.
    onSettled: (_result, _error, projectId) => {
      queryClient.removeQueries({queryKey: getProjectKey(projectId)});
      return queryClient.invalidateQueries({queryKey: PROJECT_LIST_KEY});
    },
  });
}
