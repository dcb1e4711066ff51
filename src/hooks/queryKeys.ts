export const PROJECT_LIST_KEY = ['projectList'] as const;

/** Every query on a project's data uses this prefix, so that one invalidation refreshes them all. */
export function getProjectKey(projectId: string, ...parts: unknown[]): readonly unknown[] {
  return ['project', projectId, ...parts];
}
