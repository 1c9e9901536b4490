import { formatCount } from '../../utils/formatCount';
import { HOUR_MS, MINUTE_MS } from '../calendar';

/** Returns "12 minutes" or "3 hours", rounded up so that a retry is not early. */
export function formatWaitTime(durationMs: number): string {
  return durationMs > HOUR_MS
    ? formatCount(Math.ceil(durationMs / HOUR_MS), 'hour')
    : formatCount(Math.ceil(durationMs / MINUTE_MS), 'minute');
}
