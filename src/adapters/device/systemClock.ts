import type { Clock } from '../../services/Clock';

export const systemClock: Clock = {
  getCurrentTime: () => Date.now(),
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),

  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
