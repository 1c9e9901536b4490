import type { Clock } from '../../services/Clock';

export const systemClock: Clock = {
  getCurrentTime: () => Date.now(),

  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
