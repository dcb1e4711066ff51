import {spawnSync} from 'node:child_process';
import {getConformancePath} from './getConformancePath';

/** Returns the checker's report: its warnings and errors, then one result line. */
export function runExportChecker(archivePath: string) {
  const checkerPath = getConformancePath('gem', 'check-export.py');
  const {stdout, stderr} = spawnSync('python3', [checkerPath, archivePath], {encoding: 'utf8'});
  return (stdout + stderr).trim();
}
