import {act, fireEvent, userEvent} from '@testing-library/react-native';
import type {ReactTestInstance} from 'react-test-renderer';
import {flushPendingWork} from './advanceTime';
import {dispatchBackPress} from './backButton';

let tapCount = 0;

async function countTap(interaction: Promise<void>) {
  tapCount += 1;
  await interaction;
  await flushPendingWork();
}

/** Counts `gesture` as one tap, and runs the work that it starts. */
export function performGesture(gesture: () => unknown) {
  return countTap(act(async () => void gesture()));
}

/** Each action counts as one tap. For text entry, that is the tap that focuses the field. */
export const user = {
  press: (element: ReactTestInstance) => countTap(userEvent.press(element)),
  longPress: (element: ReactTestInstance) => countTap(userEvent.longPress(element)),
  /** Appends `text` one character at a time, then blurs the field. */
  type: (element: ReactTestInstance, text: string) => countTap(userEvent.type(element, text)),
  /** Replaces the whole value in one edit, then blurs the field. */
  replaceText: (element: ReactTestInstance, text: string) =>
    countTap(userEvent.paste(element, text)),
  /** Accepts a native switch or a pressable row with the role `switch`. */
  toggleSwitch: (element: ReactTestInstance) =>
    element.type === 'RCTSwitch'
      ? performGesture(() => fireEvent(element, 'valueChange', !element.props.value))
      : countTap(userEvent.press(element)),
  /** Presses Android's back button. */
  pressBack: () => performGesture(dispatchBackPress),
  getTapCount: () => tapCount,
  resetTapCount() {
    tapCount = 0;
  },
};
