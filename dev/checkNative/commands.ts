import {execFileSync} from 'node:child_process';

export const OPERATING_SYSTEMS = ['android', 'ios'] as const;

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output. A failure throws an error that holds both output streams. */
export function runExecutable(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}

export function runReactNativeCli(args: string[]): string {
  return runExecutable(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
