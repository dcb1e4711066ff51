import {fireEvent, screen} from '@testing-library/react-native';
import {DOUBLE_TAP_INTERVAL_MS} from '@/constants/map';
import {advanceTime, flushPendingWork} from '../advanceTime';

/** Each tap goes to the button that has the name at that moment. */
export async function pressTwice(name: string, intervalMs = 0) {
  fireEvent.press(screen.getByRole('button', {name}));
  if (intervalMs > 0) {
    await advanceTime(intervalMs);
  }
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await flushPendingWork();
}
