import {act} from '@testing-library/react-native';

const FLUSH_ROUND_COUNT = 6;
const FLUSH_ROUND_DURATION_MS = 10;

/** Advances the fake clock, and runs the timers and promises that become due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Runs the queries and renders that follow an action. React commits only when `act` ends, so a
 * chain of dependent queries needs one round for each link.
 */
export async function flushPendingWork() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await advanceTime(FLUSH_ROUND_DURATION_MS);
  }
}
