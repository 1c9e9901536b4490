import { max } from 'd3-array';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import {
  type ChartSeries,
  getFractionalDay,
} from '../../../components/charts/chartGeometry';
import { TimeSeriesChart } from '../../../components/charts/TimeSeriesChart';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { Card, Divider } from '../../../components/layout/Card';
import { LogLoadState } from '../../../components/states/LogLoadState';
import { METHOD_PROFILES } from '../../../data/methodProfiles';
import type { ProjectState } from '../../../domain/assessment/projectState';
import { extractLogSeries } from '../../../domain/log/logSeries';
import { useAppStores } from '../../../hooks/useAppStores';
import type { Method } from '../../../types/compost';
import { getSeriesStyle } from './seriesStyles';

interface ComparisonChartsProps {
  method: Method;
  states: ProjectState[];
}

/** Overlays the projects' curves, each aligned to its own start date. */
export const ComparisonCharts = observer(function ComparisonCharts({
  method,
  states,
}: ComparisonChartsProps): ReactElement {
  const { logs, preferences } = useAppStores();
  const unloadedLog = states
    .map(({ project }) => logs.getLog(project.id))
    // `filter` observes every log, which starts all of the loads at once.
    .filter((log) => log.state.status !== 'loaded')
    .at(0);
  if (unloadedLog) {
    return (
      <Card>
        <LogLoadState log={unloadedLog} />
      </Card>
    );
  }

  const temperatureSeries: ChartSeries[] = [];
  const moistureSeries: ChartSeries[] = [];
  states.forEach(({ project: { id, name, startedAt } }, index) => {
    const { temperatures, moistures } = extractLogSeries(
      logs.getLog(id).entries,
    );
    const series = { name, startedAt, ...getSeriesStyle(index) };
    temperatureSeries.push({ ...series, measurements: temperatures });
    moistureSeries.push({ ...series, measurements: moistures });
  });
  const lastDay = max(states, ({ project, summary }) =>
    getFractionalDay(project.startedAt, summary.lastReadingAt ?? 0),
  );
  const hasTemperatures = states.some(({ summary }) => summary.peakTemperature);
  const { temperatureRangeC, moistureRangePct } = METHOD_PROFILES[method];

  return (
    <Card>
      <GroupHeading title="Temperature" />
      <TimeSeriesChart
        quantity="Temperature"
        series={temperatureSeries}
        targetRange={temperatureRangeC}
        lastDay={lastDay}
        format={preferences.format}
        height={hasTemperatures ? 190 : 104}
      />
      <Divider />
      <GroupHeading title="Moisture" />
      <TimeSeriesChart
        quantity="Moisture"
        series={moistureSeries}
        targetRange={moistureRangePct}
        lastDay={lastDay}
        format={preferences.format}
        height={104}
      />
    </Card>
  );
});
