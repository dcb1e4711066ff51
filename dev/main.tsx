import {createRoot} from 'react-dom/client';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {App} from '@/App';
import {startServices} from '@/services/startServices';
import {applySimulationSettings} from './browser/applySimulationSettings';
import {installBackButton, pressBack} from './browser/backButton';
import {createBrowserPlatform} from './browser/createBrowserPlatform';
import {getRootElement} from './browser/getRootElement';
import {serveStreetTile} from './browser/map/generatedTiles';
import {getTopmostMapCenter} from './browser/map/leafletMap';
import {erasePersistedDisk, persistDisk} from './browser/persistDisk';
import {createSampleProject} from './sampleData/createSampleProject';
import {createHeadlessPlatform} from './standIns/createHeadlessPlatform';
import {createSqlJsEngine} from './standIns/sqlite/sqlJsEngine';

const MIN_TABLET_EDGE = 600;

const root = createRoot(getRootElement());
const device = createHeadlessPlatform({
  isTablet: Math.min(innerWidth, innerHeight) >= MIN_TABLET_EDGE,
  sqliteEngine: createSqlJsEngine({locateFile: () => sqlWasmUrl}),
});
const {simulator} = device;
const platform = createBrowserPlatform(device);

function showMessage(message: string): void {
  root.render(<p className="device-message">{message}</p>);
}

function stopApp(message: string): void {
  simulator.bridge.onCallEnd = null;
  window.previewControls = undefined;
  showMessage(message);
}

/** Two running copies would overwrite each other's data in IndexedDB, so the older one stops. */
function enforceSingleInstance(): void {
  const channel = new BroadcastChannel('lintel-preview');
  channel.postMessage('started');
  channel.onmessage = () => stopApp('The app is running in another tab. Reload to use it here.');
}

/** Runs before the app starts, so that the two never share the database connection. */
async function loadSampleDistrictIfRequested(): Promise<void> {
  if (new URLSearchParams(location.search).has('sample-district')) {
    // Without the query, a reload does not create the project again.
    history.replaceState(null, '', location.pathname);
    showMessage('Generating the sample district…');
    await createSampleProject(await startServices(platform));
    simulator.restartApp();
  }
}

async function eraseData(): Promise<void> {
  stopApp('Erasing all data…');
  await erasePersistedDisk();
  location.reload();
}

enforceSingleInstance();
await Promise.all([persistDisk(device), ...Array.from(document.fonts, font => font.load())]);
await loadSampleDistrictIfRequested();
applySimulationSettings(simulator);
installBackButton();
simulator.setTileServer(serveStreetTile);
document.addEventListener('visibilitychange', () => simulator.setForeground(!document.hidden));
root.render(<App platform={platform} />);
window.previewControls = {
  simulator,
  pressBack,
  getMapCenter: getTopmostMapCenter,
  eraseData,
};
