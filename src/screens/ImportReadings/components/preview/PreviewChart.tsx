import { max } from 'd3-array';
import { type ReactElement, useMemo } from 'react';
import type { ChartSeries } from '../../../../components/charts/chartGeometry';
import { TimeSeriesChart } from '../../../../components/charts/TimeSeriesChart';
import { GroupHeading } from '../../../../components/display/GroupHeading';
import { Card } from '../../../../components/layout/Card';
import { METHOD_PROFILES } from '../../../../data/methodProfiles';
import { getLocalDate } from '../../../../domain/calendar';
import type { DisplayFormat } from '../../../../domain/format/displayFormat';
import { formatTemperature } from '../../../../domain/format/formatQuantities';
import type { ImportPreview } from '../../../../domain/import/buildPreview';
import { formatPeriodEdges } from '../../../../domain/import/describeImport';
import type { Project } from '../../../../domain/project/project';

interface PreviewChartProps {
  preview: ImportPreview;
  project: Project;
  format: DisplayFormat;
}

/** Plots the file's temperatures, or its moisture if it has none. */
export function PreviewChart({
  preview: { temperatures, moistures },
  project: { method },
  format,
}: PreviewChartProps): ReactElement | null {
  const peakC = max(temperatures, ({ value }) => value);
  const isTemperature = peakC !== undefined;
  const measurements = isTemperature ? temperatures : moistures;
  const series = useMemo(
    (): ChartSeries[] => [
      {
        measurements,
        startedAt: getLocalDate(measurements[0]?.takenAt ?? 0),
        color: isTemperature ? 'primaryAction' : 'moistureSeries',
      },
    ],
    [isTemperature, measurements],
  );

  const [first] = measurements;
  const last = measurements.at(-1);
  if (!first || !last) {
    return null;
  }
  const { temperatureRangeC, moistureRangePct } = METHOD_PROFILES[method];
  const quantity = isTemperature ? 'Temperature' : 'Moisture';
  return (
    <Card>
      <GroupHeading
        title={quantity}
        detail={
          isTemperature ? `Peak ${formatTemperature(peakC, format)}` : undefined
        }
      />
      <TimeSeriesChart
        quantity={quantity}
        series={series}
        targetRange={isTemperature ? temperatureRangeC : moistureRangePct}
        edgeLabels={formatPeriodEdges(first.takenAt, last.takenAt, format)}
        format={format}
        height={160}
      />
    </Card>
  );
}
