import { useMemo } from 'react';
import {
  type ChartSeries,
  getFractionalDay,
} from '../components/charts/chartGeometry';
import type { ChartMarkers } from '../components/charts/chartMarkers';
import type { LogEntry } from '../domain/log/logEntry';
import { extractLogSeries } from '../domain/log/logSeries';
import type { LocalDate } from '../types/compost';

interface LogCharts {
  temperatureSeries: ChartSeries[];
  moistureSeries: ChartSeries[];
  turnMarkers: ChartMarkers;
}

/** Converts one project's log to memoized `TimeSeriesChart` props. */
export function useLogCharts(
  entries: readonly LogEntry[],
  startedAt: LocalDate,
): LogCharts {
  return useMemo(() => {
    const { temperatures, moistures, turnTimes } = extractLogSeries(entries);
    return {
      temperatureSeries: [
        { measurements: temperatures, startedAt, color: 'primaryAction' },
      ],
      moistureSeries: [
        { measurements: moistures, startedAt, color: 'moistureSeries' },
      ],
      turnMarkers: {
        days: turnTimes.map((turnedAt) =>
          getFractionalDay(startedAt, turnedAt),
        ),
        shape: 'triangle',
        color: 'mutedText',
      },
    };
  }, [entries, startedAt]);
}
