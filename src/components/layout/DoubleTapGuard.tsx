import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';

const GUARD_DURATION_MS = 400;

/**
 * Covers its parent briefly after the screen gains focus. Otherwise the second
 * tap of a double tap on a closing screen's Save presses the button below it.
 */
export function DoubleTapGuard(): ReactElement | null {
  const { clock } = useAppStores().services;
  const navigation = useAppNavigation();
  // A tab screen starts unguarded, so that tabs can be switched quickly.
  const [isActive, setIsActive] = useState(() => navigation.canGoBack());

  useFocusEffect(
    useCallback(() => {
      const cancelTimer = clock.startTimer(
        () => setIsActive(false),
        GUARD_DURATION_MS,
      );
      return () => {
        cancelTimer();
        setIsActive(true);
      };
    }, [clock]),
  );

  return isActive ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
