import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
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
  const { temperatureSeries, turnMarkers } = useLogCharts(
    entries,
    project.startedAt,
  );
  if (!summary.peakTemperature) {
    return <PhaseDurationBar assessment={assessment} />;
  }
  return (
    <TimeSeriesChart
      quantity="Temperature"
      series={temperatureSeries}
      markers={[turnMarkers]}
      targetRange={METHOD_PROFILES[project.method].temperatureRangeC}
      lastDay={dayCount}
      format={format}
      height={140}
    />
  );
});
