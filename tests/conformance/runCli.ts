import {execFileSync} from 'node:child_process';

export function runCli(...args: string[]) {
  return JSON.parse(
    execFileSync('npm', ['run', '-s', 'cli', '--', ...args], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    }),
  );
}
