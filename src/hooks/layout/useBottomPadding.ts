import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(getKeyboardHeight);

  useEffect(() => {
    const refreshHeight = (): void => setHeight(getKeyboardHeight());
    const subscriptions = [
      // Only iOS reports a change before its animation.
      Keyboard.addListener('keyboardWillShow', (event) => {
        Keyboard.scheduleLayoutAnimation(event);
        setHeight(event.endCoordinates.height);
      }),
      Keyboard.addListener('keyboardWillHide', (event) => {
        Keyboard.scheduleLayoutAnimation(event);
        setHeight(0);
      }),
      Keyboard.addListener('keyboardDidShow', refreshHeight),
      Keyboard.addListener('keyboardDidHide', refreshHeight),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}

/**
 * Returns the padding that keeps content `gap` above the keyboard, or else
 * within the safe area. `KeyboardAvoidingView` is not used, because it misses
 * a keyboard that opened before it was mounted.
 */
export function useBottomPadding(gap: number): number {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  if (keyboardHeight <= 0) {
    return Math.max(insets.bottom, gap);
  }
  // Android reports the height without the navigation bar below the keyboard.
  const navigationBarHeight = Platform.OS === 'android' ? insets.bottom : 0;
  return navigationBarHeight + keyboardHeight + gap;
}
