import {useState} from 'react';
import type {ReactElement} from 'react';
import {App} from './App';
import {createNativePlatform} from './platform/native/createNativePlatform';

/** Set by MainActivity.kt and AppDelegate.swift. */
interface MainProps {
  hasMapsApiKey: boolean;
}

export function Main({hasMapsApiKey}: MainProps): ReactElement {
  const [platform] = useState(() => createNativePlatform(hasMapsApiKey));
  return <App platform={platform} />;
}
