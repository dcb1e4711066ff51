import type {FaultKind} from '../../dev/standIns/core/NativeBridge';
import {createTestContext} from './createTestContext';

type TestContext = Awaited<ReturnType<typeof createTestContext>>;

interface FaultScenario<Fixture> {
  arrange(testContext: TestContext): Promise<Fixture>;
  act(testContext: TestContext, fixture: Fixture): Promise<unknown>;
  /** Runs after a restart with free space. `error` is undefined if `act` resolved. */
  assert(testContext: TestContext, fixture: Fixture, error: unknown): Promise<void>;
}

/** Repeats a scenario on a new device, with the fault at each storage call of `act` in turn. */
export async function injectFaultAtEveryCall<Fixture>(
  kind: FaultKind,
  {arrange, act, assert}: FaultScenario<Fixture>,
) {
  let wasFaultReached = true;
  for (let callIndex = 0; wasFaultReached; callIndex += 1) {
    const testContext = await createTestContext();
    const {simulator, restart} = testContext;
    const fixture = await arrange(testContext);
    const initialCallCount = simulator.bridge.callCount;

    simulator.scheduleFault(kind, callIndex);
    const [result] = await Promise.allSettled([act(testContext, fixture)]);
    wasFaultReached = simulator.bridge.callCount > initialCallCount + callIndex;

    simulator.setStorageFull(false);
    const error = result.status === 'rejected' ? result.reason : undefined;
    await assert({...testContext, context: await restart()}, fixture, error);
    simulator.closeAllDatabases();
  }
}
