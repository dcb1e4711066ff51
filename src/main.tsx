import type {ReactElement} from 'react';
import {App} from './App';
import {createNativePlatform} from './platform/native/createNativePlatform';
import type {Platform} from './platform/Platform';

/** Set by MainActivity.kt and AppDelegate.swift. */
interface MainProps {
  hasMapsApiKey: boolean;
}

/** Outlives `Main`, which mounts again when the system recreates the activity or the scene. */
let platform: Platform | undefined;

export function Main({hasMapsApiKey}: MainProps): ReactElement {
  platform ??= createNativePlatform(hasMapsApiKey);
  return <App platform={platform} />;
}
