import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { getUserMessage } from '../domain/errors';
import { useAppStores } from './useAppStores';

const DOUBLE_TAP_INTERVAL_MS = 600;

interface AsyncAction<Args extends unknown[]> {
  /** Its identity is stable, so memoized children can receive it. */
  runAction: (...args: Args) => void;
  isRunning: boolean;
}

/**
 * Wraps a button's asynchronous work: a failure is shown in the snackbar, and
 * a double tap runs `action` once. `failureMessage` replaces the default text
 * for errors that are not user-facing.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
): AsyncAction<Args> {
  const { feedback, services } = useAppStores();
  const [isRunning, setIsRunning] = useState(false);
  // Refs, because a second tap can arrive before the next render.
  const isLocked = useRef(false);
  const lastSuccessStartedAt = useRef(-Infinity);

  async function runExclusively(args: Args): Promise<void> {
    const startedAt = services.clock.getCurrentTime();
    const isDoubleTap =
      Math.abs(startedAt - lastSuccessStartedAt.current) <
      DOUBLE_TAP_INTERVAL_MS;
    if (isLocked.current || isDoubleTap) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action(...args);
      lastSuccessStartedAt.current = startedAt;
    } catch (error) {
      feedback.showError(getUserMessage(error, failureMessage));
    }
    isLocked.current = false;
    setIsRunning(false);
  }

  const latestRunner = useRef(runExclusively);
  useLayoutEffect(() => {
    latestRunner.current = runExclusively;
  });
  const runAction = useCallback(
    (...args: Args) => void latestRunner.current(args),
    [],
  );

  return { runAction, isRunning };
}
