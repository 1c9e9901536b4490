import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { TimeSeriesChart } from '../../../components/charts/TimeSeriesChart';
import { METHOD_PROFILES } from '../../../data/methodProfiles';
import type { Assessment } from '../../../domain/assessment/assessProject';
import type { LogEntry } from '../../../domain/log/logEntry';
import { useAppStores } from '../../../hooks/useAppStores';
import { useLogCharts } from '../../../hooks/useLogCharts';
import { PhaseDurationBar } from './PhaseDurationBar';

interface SummaryChartProps {
  assessment: Assessment;
  entries: readonly LogEntry[];
}

export const SummaryChart = observer(function SummaryChart({
  assessment,
  entries,
}: SummaryChartProps): ReactElement {
  const { format } = useAppStores().preferences;
  const { project, summary, dayCount } = assessment;
  const { temperatureSeries, turnMarkers, careMarkers } = useLogCharts(
    entries,
    project.startedAt,
    project.method,
  );
  const temperatureMarkers = [turnMarkers, careMarkers.added];
  if (!summary.peakTemperature) {
    return <PhaseDurationBar assessment={assessment} />;
  }
  return (
    <>
      <TimeSeriesChart
        quantity="Temperature"
        series={temperatureSeries}
        markers={temperatureMarkers}
        targetRange={METHOD_PROFILES[project.method].temperatureRangeC}
        lastDay={dayCount}
        format={format}
        height={128}
      />
      <ChartLegend markers={temperatureMarkers} />
    </>
  );
});
