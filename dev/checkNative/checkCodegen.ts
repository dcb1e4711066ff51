import {readdirSync} from 'node:fs';
import {runExecutable} from './commands';

/** Returns the number of generated files. */
export function checkCodegen(outputDirectory: string): number {
  runExecutable(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const entries = readdirSync(outputDirectory, {recursive: true, withFileTypes: true});
  return entries.filter(entry => entry.isFile()).length;
}
