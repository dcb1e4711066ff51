import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsScreenFocused} from './useIsScreenFocused';

/**
 * Returns how far the keyboard extends above the bottom safe area. An edge-to-edge Android window
 * is not resized for the keyboard, so both systems need this padding.
 */
export function useKeyboardOverlap(): number {
  const {bottom: bottomInset} = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
  const isFocused = useIsScreenFocused();
  const isIos = Platform.OS === 'ios';

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', () => setHeight(0)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [isIos]);

  // Resizing a covered map would query and redraw its content while the user types.
  if (!isFocused) {
    return 0;
  }
  // The height that iOS reports includes the safe area; Android's excludes the navigation bar.
  return isIos ? Math.max(0, height - bottomInset) : height;
}
