import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../calendar';
import { parseUtcOffset } from './utcOffset';

const TIME_PATTERN =
  /^(\d\d?)(?:[:.h]?(\d\d)(?:[:.](\d\d(?:[.,]\d+)?))?)?\s*(?:([ap])\.?\s?m\b\.?)?\s*(.*)$/i;

export interface TimeOfDay {
  /** The clock's reading, in milliseconds after 00:00. */
  clockMs: number;
  utcOffsetMinutes?: number;
}

/** Reads "21:05", "9:05:30 PM", "9pm", "2105" or "21:05+01:00". */
export function parseTime(timeText: string): TimeOfDay | undefined {
  const [, hourText, minuteText, secondText = '0', meridiem, zoneText] =
    TIME_PATTERN.exec(timeText) ?? [];
  if (!minuteText && !meridiem) {
    return undefined;
  }
  const writtenHour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const second = Number(secondText.replace(',', '.'));
  const hour = meridiem
    ? (writtenHour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : writtenHour;
  const clockMs =
    hour * HOUR_MS + minute * MINUTE_MS + Math.round(second * 1000);
  const utcOffsetMinutes = zoneText ? parseUtcOffset(zoneText) : undefined;
  const isValid =
    minute < 60 &&
    second < 60 &&
    clockMs <= DAY_MS &&
    (!meridiem || writtenHour <= 12) &&
    (!zoneText || utcOffsetMinutes !== undefined);
  return isValid ? { clockMs, utcOffsetMinutes } : undefined;
}

/** Converts a spreadsheet's number of days to milliseconds, in whole seconds. */
export function parseSerialDays(cell: string): number {
  const durationMs = Number(cell.replace(',', '.')) * DAY_MS;
  return Math.round(durationMs / 1000) * 1000;
}

/** Converts a spreadsheet's "0.25" to "06:00:00". Other text is unchanged. */
export function expandDayFraction(cell: string): string {
  if (!/^0([.,]\d+)?$/.test(cell)) {
    return cell;
  }
  const clockMs = Math.min(parseSerialDays(cell), DAY_MS - 1);
  return new Date(clockMs).toISOString().slice(11, 19);
}
