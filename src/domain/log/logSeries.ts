import type { CareType } from '../../types/care';
import type { Measurement, Timestamp } from '../../types/compost';
import type { LogEntry } from './logEntry';

export interface LogSeries {
  temperatures: Measurement[];
  moistures: Measurement[];
  turnTimes: Timestamp[];
  careTimes: Record<CareType, Timestamp[]>;
}

/** Splits a log into the series that charts draw, preserving its order. */
export function extractLogSeries(entries: readonly LogEntry[]): LogSeries {
  const series: LogSeries = {
    temperatures: [],
    moistures: [],
    turnTimes: [],
    careTimes: { added: [], watered: [], drained: [] },
  };
  for (const entry of entries) {
    if (entry.kind === 'turn') {
      series.turnTimes.push(entry.turnedAt);
    } else if (entry.kind === 'careEvent') {
      series.careTimes[entry.careType].push(entry.performedAt);
    } else if (entry.kind === 'reading') {
      const { takenAt, tempC, moisturePct } = entry;
      if (tempC !== undefined) {
        series.temperatures.push({ takenAt, value: tempC });
      }
      if (moisturePct !== undefined) {
        series.moistures.push({ takenAt, value: moisturePct });
      }
    }
  }
  return series;
}
