import type { DisplayFormat } from '../format/displayFormat';
import { formatClockTime } from '../format/formatDates';

export function formatReminderHour(
  hour: number,
  format: DisplayFormat,
): string {
  // A fixed date, because a daylight-saving change could skip `hour` today.
  return formatClockTime(new Date(2001, 0, 10, hour).getTime(), format);
}
