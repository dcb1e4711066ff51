import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {runExecutable, runReactNativeCli} from './commands';

const HERMES_COMPILER_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const DEVELOPMENT_PATH = /^(dev|tests|benchmarks)[/\\]|^src[/\\].*\.test\.tsx?$/;

function getHermesCompilerPath(): string {
  const executablePath = HERMES_COMPILER_BY_HOST[process.platform];
  if (!executablePath) {
    throw new Error(`hermes-compiler has no executable for the host "${process.platform}"`);
  }
  return path.resolve('node_modules/hermes-compiler/hermesc', executablePath);
}

export function assertNoDevelopmentCode(sourcePaths: string[]): void {
  const developmentPaths = sourcePaths
    .map(sourcePath => path.relative(process.cwd(), sourcePath))
    .filter(relativePath => DEVELOPMENT_PATH.test(relativePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The release bundle holds development code: ${developmentPaths.join(', ')}`);
  }
}

/** Builds the release bundle as Gradle and Xcode do. Returns the byte length of its bytecode. */
export function checkBundle(system: string, outputDirectory: string): number {
  const bundlePath = path.join(outputDirectory, `${system}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNativeCli([
    'bundle',
    `--platform=${system}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourceMap: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assertNoDevelopmentCode(sourceMap.sources);

  runExecutable(getHermesCompilerPath(), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}
