import type { Timestamp } from '../../types/compost';
import { getLocalDate, getStartOfDay } from '../calendar';

/** A date without a time is stored as the first instant of its local day. */
export function hasTimeOfDay(timestamp: Timestamp): boolean {
  return timestamp !== getStartOfDay(getLocalDate(timestamp));
}
