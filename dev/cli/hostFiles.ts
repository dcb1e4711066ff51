import {readFileSync, writeFileSync} from 'node:fs';
import {basename, resolve} from 'node:path';
import {getTechnicalMessage} from '@/domain/errors/AppError';
import type {PickedDocument} from '@/platform/documentPicker';
import type {Simulator} from '../standIns/createHeadlessPlatform';
import {createPickedDocument} from '../standIns/documentPicker';
import {UsageError} from './UsageError';

/** npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD. */
function resolveHostPath(hostPath: string): string {
  return resolve(process.env.INIT_CWD ?? '.', hostPath);
}

export function readHostFile(hostPath: string): Buffer {
  try {
    return readFileSync(resolveHostPath(hostPath));
  } catch (error) {
    throw new UsageError(`Cannot read ${hostPath}: ${getTechnicalMessage(error)}`);
  }
}

/** Returns a file of this computer as the result of the app's document picker. */
export function pickHostFile(simulator: Simulator, hostPath: string): PickedDocument {
  const bytes = new Uint8Array(readHostFile(hostPath));
  return createPickedDocument(simulator, {name: basename(hostPath), bytes});
}

/** Copies the file at `path` on the simulated device to `hostPath` on this computer. */
export function copyToHost(simulator: Simulator, path: string, hostPath: string): void {
  const bytes = simulator.disk.readFile(path);
  try {
    writeFileSync(resolveHostPath(hostPath), bytes);
  } catch (error) {
    throw new UsageError(`Cannot write ${hostPath}: ${getTechnicalMessage(error)}`);
  }
}
