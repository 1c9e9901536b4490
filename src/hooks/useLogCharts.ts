import { useMemo } from 'react';
import {
  type ChartSeries,
  getFractionalDay,
} from '../components/charts/chartGeometry';
import type { ChartMarkers } from '../components/charts/chartMarkers';
import { getCareLabel } from '../domain/care/careEvents';
import type { LogEntry } from '../domain/log/logEntry';
import { extractLogSeries } from '../domain/log/logSeries';
import type { CareType } from '../types/care';
import type { LocalDate, Method, Timestamp } from '../types/compost';

const CARE_MARKER_STYLES: Record<
  CareType,
  Pick<ChartMarkers, 'shape' | 'color'>
> = {
  added: { shape: 'square', color: 'statusOk' },
  watered: { shape: 'diamond', color: 'moistureSeries' },
  drained: { shape: 'invertedTriangle', color: 'moistureSeries' },
};

interface LogCharts {
  temperatureSeries: ChartSeries[];
  moistureSeries: ChartSeries[];
  turnMarkers: ChartMarkers;
  careMarkers: Record<CareType, ChartMarkers>;
}

/** Converts one project's log to memoized `TimeSeriesChart` props. */
export function useLogCharts(
  entries: readonly LogEntry[],
  startedAt: LocalDate,
  method?: Method,
): LogCharts {
  return useMemo(() => {
    const { temperatures, moistures, turnTimes, careTimes } =
      extractLogSeries(entries);
    const convertToDays = (times: Timestamp[]): number[] =>
      times.map((time) => getFractionalDay(startedAt, time));
    const buildCareMarkers = (careType: CareType): ChartMarkers => ({
      label: getCareLabel(careType, method),
      days: convertToDays(careTimes[careType]),
      ...CARE_MARKER_STYLES[careType],
    });
    return {
      temperatureSeries: [
        { measurements: temperatures, startedAt, color: 'primaryAction' },
      ],
      moistureSeries: [
        { measurements: moistures, startedAt, color: 'moistureSeries' },
      ],
      turnMarkers: {
        label: 'Turned',
        days: convertToDays(turnTimes),
        shape: 'triangle',
        color: 'mutedText',
      },
      careMarkers: {
        added: buildCareMarkers('added'),
        watered: buildCareMarkers('watered'),
        drained: buildCareMarkers('drained'),
      },
    };
  }, [entries, startedAt, method]);
}
