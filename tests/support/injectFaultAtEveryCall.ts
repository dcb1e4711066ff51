import type {FaultKind} from '../../dev/standIns/core/NativeBridge';
import {assertStorageIsConsistent} from './assertStorageIsConsistent';
import {createTestContext} from './createTestContext';

const STORAGE_ERROR_CODES = ['storageFull', 'layerExceedsStorage'];

type TestContext = Awaited<ReturnType<typeof createTestContext>>;

interface FaultScenario<Fixture> {
  arrange(testContext: TestContext): Promise<Fixture>;
  act(testContext: TestContext, fixture: Fixture): Promise<unknown>;
  /** Runs after a restart with free space. `error` is undefined if `act` resolved. */
  assert(testContext: TestContext, fixture: Fixture, error: unknown): Promise<void>;
  /** Skips `arrange` after a failed `act`. Requires a fixture that stays valid across a restart. */
  reusesDevice?: boolean;
}

/** Repeats a scenario with the fault at each storage call of `act` in turn. */
export async function injectFaultAtEveryCall<Fixture>(
  kind: FaultKind,
  {arrange, act, assert, reusesDevice}: FaultScenario<Fixture>,
) {
  let wasFaultReached = true;
  let reused: {testContext: TestContext; fixture: Fixture} | null = null;
  for (let callIndex = 0; wasFaultReached; callIndex += 1) {
    const testContext = reused?.testContext ?? (await createTestContext());
    const {simulator, restartApp} = testContext;
    const fixture = reused ? reused.fixture : await arrange(testContext);
    const initialCallCount = simulator.bridge.callCount;

    simulator.scheduleFault(kind, callIndex);
    const [result] = await Promise.allSettled([act(testContext, fixture)]);
    wasFaultReached = simulator.bridge.callCount > initialCallCount + callIndex;

    simulator.setStorageFull(false);
    const error = result.status === 'rejected' ? result.reason : undefined;
    if (error && kind === 'storageFull') {
      expect(STORAGE_ERROR_CODES).toContain(error.code);
    }
    // A process that survives the fault must be able to start its next transaction.
    if (kind !== 'crash') {
      expect(simulator.hasOpenTransaction(testContext.platform.sqlite.appDatabasePath)).toBe(false);
    }
    const restartedContext = {...testContext, context: await restartApp()};
    await assertStorageIsConsistent(restartedContext);
    await assert(restartedContext, fixture, error);
    reused = reusesDevice && error ? {testContext: restartedContext, fixture} : null;
    if (!reused) {
      simulator.closeAllDatabases();
    }
  }
}
