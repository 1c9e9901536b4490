import { useEffect, useReducer } from 'react';
import type { Timestamp } from '../types/compost';
import { useAppStores } from './useAppStores';

const SECOND_MS = 1000;

/** Counts down to `endTime`, rendering once a second until it returns 0. */
export function useRemainingSeconds(endTime: Timestamp): number {
  const { clock } = useAppStores().services;
  const [tickCount, incrementTickCount] = useReducer(
    (count: number) => count + 1,
    0,
  );
  const remainingMs = Math.max(0, endTime - clock.getCurrentTime());
  const isRunning = remainingMs > 0;

  useEffect(
    () =>
      isRunning ? clock.startTimer(incrementTickCount, SECOND_MS) : undefined,
    [clock, isRunning, tickCount],
  );
  return Math.ceil(remainingMs / SECOND_MS);
}
