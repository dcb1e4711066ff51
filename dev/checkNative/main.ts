/** Runs the steps of a phone build that need no mobile SDK. */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {BYTES_PER_MB} from '@/constants/limits';
import {checkAutolinking} from './checkAutolinking';
import {checkBundle} from './checkBundle';
import {checkCodegen} from './checkCodegen';
import {OPERATING_SYSTEMS} from './commands';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lintel-native-'));
try {
  console.log(`Autolinking: ${checkAutolinking()} libraries on both systems`);
  console.log(`Codegen: ${checkCodegen(path.join(outputDirectory, 'codegen'))} files`);
  for (const system of OPERATING_SYSTEMS) {
    const sizeMb = checkBundle(system, outputDirectory) / BYTES_PER_MB;
    console.log(`Bundle for ${system}: ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
  }
} finally {
  rmSync(outputDirectory, {recursive: true});
}
