import {readdirSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {OPERATING_SYSTEMS, runReactNativeCli} from './commands';

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

function isNativeLibrary(packageName: string): boolean {
  const fileNames = readdirSync(`node_modules/${packageName}`);
  const hasNativeCode = fileNames.some(name => name === 'android' || name.endsWith('.podspec'));
  return hasNativeCode && packageName !== 'react-native';
}

/** Returns the number of native libraries. */
export function checkAutolinking(): number {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  const libraryNames = Object.keys(dependencies).filter(isNativeLibrary);
  for (const system of OPERATING_SYSTEMS) {
    const missingNames = libraryNames.filter(name => !config.dependencies[name]?.platforms[system]);
    if (missingNames.length > 0) {
      throw new Error(`Autolinking for ${system} omits ${missingNames.join(', ')}`);
    }
  }
  return libraryNames.length;
}
