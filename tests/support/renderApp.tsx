import {Dimensions} from 'react-native';
import {act, configure, render, screen} from '@testing-library/react-native';
import {App} from '@/App';
import type {ServiceContext} from '@/services/ServiceContext';
import {startServices} from '@/services/startServices';
import type {HeadlessPlatformOptions, Simulator} from '../../dev/standIns/createHeadlessPlatform';
import {flushPendingWork} from './advanceTime';
import {installBackButton} from './backButton';
import {createTestCamera} from './camera/createTestCamera';
import {createTestContext} from './createTestContext';
import {TestMapView} from './map/TestMapView';
import {resetStores} from './storeRegistry';
import {user} from './user';

const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
const TABLET_WINDOW = {width: 1180, height: 820, scale: 2, fontScale: 1};
/** The simulator methods that notify mounted components. */
const EVENT_METHODS = ['setOnline', 'setGpsFix', 'setLocationState', 'setForeground'] as const;

interface RenderAppOptions<SeedResult> extends HeadlessPlatformOptions {
  /** Runs on real timers, before the app starts. */
  seed?(context: ServiceContext, simulator: Simulator): SeedResult | Promise<SeedResult>;
}

// The timeout is fake time, so the load of the machine does not affect it.
configure({asyncUtilTimeout: 3000});

afterEach(() => {
  jest.useRealTimers();
});

function wrapEventsInAct(simulator: Simulator): Simulator {
  const wrappedMethods = EVENT_METHODS.map(name => [
    name,
    (...args) => void act(() => simulator[name](...args)),
  ]);
  return {...simulator, ...Object.fromEntries(wrappedMethods)};
}

/** Mounts the whole app on a new simulated device, and switches the test to fake timers. */
export async function renderApp<SeedResult>({seed, ...options}: RenderAppOptions<SeedResult> = {}) {
  jest.useRealTimers();
  const testContext = await createTestContext(options);
  const {simulator} = testContext;
  const seedResult = (await seed?.(testContext.context, simulator)) as SeedResult;
  const {CameraView, camera} = createTestCamera(testContext);
  const platform = {...testContext.platform, CameraView, MapView: TestMapView};
  const window = options.isTablet ? TABLET_WINDOW : PHONE_WINDOW;

  async function mountApp() {
    resetStores();
    installBackButton();
    // A new process has a new platform object.
    render(<App platform={{...platform}} />);
    await flushPendingWork();
  }

  /** Kills the process without warning, then starts the app on the same storage. */
  async function restartApp() {
    // A killed process runs no effect cleanup, so the unmount must not reach the storage.
    simulator.scheduleFault('crash', 0);
    await screen.unmountAsync();
    jest.clearAllTimers();
    simulator.restartApp();
    await mountApp();
    const startup = Promise.allSettled([startServices(platform)]);
    await flushPendingWork();
    const [result] = await startup;
    // A startup failure is on the app's screen, where the test asserts it.
    if (result.status === 'fulfilled') {
      Object.assign(testContext.context, result.value);
    }
  }

  Dimensions.set({window, screen: window});
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  user.resetTapCount();
  await mountApp();

  return {
    platform,
    simulator: wrapEventsInAct(simulator),
    /** Shares the app's database connection, and stays valid across `restart`. */
    context: testContext.context,
    camera,
    seedResult,
    restartApp,
  };
}
