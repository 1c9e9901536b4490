import { groups, range } from 'd3-array';
import dayjs from 'dayjs';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import type { DisplayFormat } from '../format/displayFormat';
import type { ProcessDay } from './processDays';

const DAYS_PER_WEEK = 7;
const MONDAY_TO_SATURDAY = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];

/** Seven cells. Those outside the month or the record are undefined. */
type CalendarWeek = (ProcessDay | undefined)[];

interface CalendarMonth {
  title: string;
  weeks: CalendarWeek[];
}

/** A week starts on Sunday where dates are month-first, as in the US. */
export function listWeekdayNames(format: DisplayFormat): string[] {
  return format.isMonthFirst
    ? ['Su', ...MONDAY_TO_SATURDAY]
    : [...MONDAY_TO_SATURDAY, 'Su'];
}

function groupIntoWeeks(
  days: ProcessDay[],
  format: DisplayFormat,
): CalendarWeek[] {
  const offset = listWeekdayNames(format).indexOf(
    dayjs(days[0]?.date).format('dd'),
  );
  const weekCount = Math.ceil((offset + days.length) / DAYS_PER_WEEK);
  const cells = range(weekCount * DAYS_PER_WEEK).map(
    (index) => days[index - offset],
  );
  return splitIntoChunks(cells, DAYS_PER_WEEK);
}

/** `days` must be consecutive. */
export function groupIntoMonths(
  days: readonly ProcessDay[],
  format: DisplayFormat,
): CalendarMonth[] {
  return groups(days, (day) => dayjs(day.date).format('MMMM YYYY')).map(
    ([title, monthDays]) => ({
      title,
      weeks: groupIntoWeeks(monthDays, format),
    }),
  );
}
