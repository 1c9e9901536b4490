import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Replaces the effect of Android's back button on the focused screen while
 * `onBack` is defined. The caller that defined it last takes precedence.
 */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const latestHandler = useRef(onBack);
  useLayoutEffect(() => {
    latestHandler.current = onBack;
  });

  const isEnabled = Platform.OS === 'android' && onBack !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          latestHandler.current?.();
          return true;
        },
      );
      return () => subscription.remove();
    }, [isEnabled]),
  );
}
