import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * Returns how far the keyboard extends above the bottom safe area. An edge-to-edge Android window
 * is not resized for the keyboard, so both systems need this padding.
 */
export function useKeyboardOverlap(): number {
  const {bottom: bottomInset} = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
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

  // The height that iOS reports includes the safe area; Android's excludes the navigation bar.
  return isIos ? Math.max(0, height - bottomInset) : height;
}
