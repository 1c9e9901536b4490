import type { LocalDate } from '../../types/compost';
import { formatCount } from '../../utils/formatCount';
import { countDaysBetween } from '../calendar';
import type { DisplayFormat } from '../format/displayFormat';
import { formatRelativeDate } from '../format/formatDates';
import {
  formatDegrees,
  formatMoisture,
  formatTemperature,
} from '../format/formatQuantities';
import { describeRainfall } from '../weather/describeForecast';
import type { Task } from './task';

function describeDueDate(
  { dueDate, isOptional }: Task,
  today: LocalDate,
  format: DisplayFormat,
): string {
  const overdueDays = countDaysBetween(dueDate, today);
  if (overdueDays < 0) {
    const date = formatRelativeDate(dueDate, today, format);
    return isOptional ? `${date}, optional` : date;
  }
  if (isOptional) {
    return 'Optional, any time';
  }
  return overdueDays === 0
    ? 'Due today'
    : `${formatCount(overdueDays, 'day')} overdue`;
}

/** Returns why or when `task` is due, such as "15 mm of rain coming". */
export function describeTaskCause(
  task: Task,
  today: LocalDate,
  format: DisplayFormat,
): string {
  const { cause } = task;
  switch (cause.kind) {
    case 'schedule':
      return describeDueDate(task, today, format);
    case 'symptom':
      return 'Tap for the remedy';
    case 'temperature':
    case 'moisture': {
      const text =
        cause.kind === 'temperature'
          ? formatTemperature(cause.value, format)
          : formatMoisture(cause.value, cause.squeezeLevel, format);
      return cause.isTrend ? `${text}, nearing its limit` : text;
    }
    case 'forecastRain':
      return `${describeRainfall(cause.value, format)} coming`;
    case 'forecastTemperature':
      return `${formatDegrees(cause.value, format)} forecast`;
  }
}
