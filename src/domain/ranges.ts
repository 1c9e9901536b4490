import type { ValueRange } from '../types/compost';

/** Absorbs floating-point error: `32.3 - 22.3` evaluates to less than 10. */
const TOLERANCE = 1e-9;

export function isAbove(value: number, threshold: number): boolean {
  return value > threshold + TOLERANCE;
}

export function isAtLeast(value: number, threshold: number): boolean {
  return value >= threshold - TOLERANCE;
}

/** Returns 0 inside `range`, a negative distance below it, a positive above. */
export function measureDeviation(value: number, range: ValueRange): number {
  if (isAbove(value, range.max)) {
    return value - range.max;
  }
  return isAtLeast(value, range.min) ? 0 : value - range.min;
}

export function isInRange(value: number, range: ValueRange): boolean {
  return measureDeviation(value, range) === 0;
}
