import type {CliEnvironment} from './CliEnvironment';
import {runBuildTaxonomyStrings} from './commands/buildTaxonomyStrings';
import {runExportProject} from './commands/exportProject';
import {runImportLayer} from './commands/importLayer';
import {runMergeProjects} from './commands/mergeProjects';

/** Resolves to the JSON value to print. */
type Command = (args: string[], environment: CliEnvironment) => Promise<unknown>;

export const COMMANDS: Record<string, Command> = {
  'build-taxonomy-strings': runBuildTaxonomyStrings,
  'export-project': runExportProject,
  'import-layer': runImportLayer,
  'merge-projects': runMergeProjects,
};
