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
import type { MeasurementCause, Task } from './task';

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

function describeMeasurement(
  { kind, value, deviation, isTrend, squeezeLevel }: MeasurementCause,
  format: DisplayFormat,
): string {
  const text =
    kind === 'temperature'
      ? formatTemperature(value, format)
      : formatMoisture(value, squeezeLevel, format);
  if (deviation !== 0) {
    return `${text}, ${deviation < 0 ? 'below' : 'above'} range`;
  }
  return isTrend ? `${text}, near its limit` : text;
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
    case 'moisture':
      return describeMeasurement(cause, format);
    case 'forecastRain':
      return `${describeRainfall(cause.value, format)} coming`;
    case 'forecastTemperature':
      return `${formatDegrees(cause.value, format)} forecast`;
  }
}
