import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getFractionalDay } from '../../../components/charts/chartGeometry';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { TimeSeriesChart } from '../../../components/charts/TimeSeriesChart';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { Card, Divider } from '../../../components/layout/Card';
import { METHOD_PROFILES } from '../../../data/methodProfiles';
import type { Assessment } from '../../../domain/assessment/assessProject';
import { getTargets } from '../../../domain/assessment/conditions';
import { getDayIndex } from '../../../domain/calendar';
import {
  formatDegrees,
  formatMoistureRange,
  formatTemperatureRange,
} from '../../../domain/format/formatQuantities';
import { useAppStores } from '../../../hooks/useAppStores';
import { useLogCharts } from '../../../hooks/useLogCharts';

export const LogCharts = observer(function LogCharts({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement | null {
  const { logs, preferences } = useAppStores();
  const { format } = preferences;
  const { project, summary } = assessment;
  const log = logs.getLog(project.id);
  const { temperatureSeries, moistureSeries, turnMarkers, careMarkers } =
    useLogCharts(log.entries, project.startedAt, project.method);

  // A curing pile has no temperature target, but its curve shows the active phase too.
  const { temperatureRangeC } = METHOD_PROFILES[project.method];
  const { moistureRangePct } = getTargets(project);
  const peak = summary.peakTemperature;
  const hasMoistures = summary.recentMoistures.length > 0;
  // A log of moisture alone suggests that the user has no thermometer.
  const hasTemperatureChart =
    peak !== undefined || (temperatureRangeC !== undefined && !hasMoistures);
  const hasMoistureChart = moistureRangePct !== undefined || hasMoistures;
  if (
    log.state.status !== 'loaded' ||
    (!hasTemperatureChart && !hasMoistureChart)
  ) {
    return null;
  }

  const temperatureMarkers = [turnMarkers, careMarkers.added];
  const moistureMarkers = [careMarkers.watered, careMarkers.drained];
  const allMarkers = [...temperatureMarkers, ...moistureMarkers];
  const lastDay = getFractionalDay(project.startedAt, summary.lastEntryAt ?? 0);
  const temperatureDetail = peak
    ? `Peak ${formatDegrees(peak.value, format)} on day ${getDayIndex(project.startedAt, peak.takenAt)}`
    : temperatureRangeC &&
      `Target ${formatTemperatureRange(temperatureRangeC, format)}`;

  return (
    <Card>
      {hasTemperatureChart && (
        <>
          <GroupHeading title="Temperature" detail={temperatureDetail} />
          <TimeSeriesChart
            quantity="Temperature"
            series={temperatureSeries}
            markers={hasMoistureChart ? temperatureMarkers : allMarkers}
            targetRange={temperatureRangeC}
            lastDay={lastDay}
            format={format}
            height={peak ? 148 : 96}
          />
        </>
      )}
      {hasTemperatureChart && hasMoistureChart && <Divider />}
      {hasMoistureChart && (
        <>
          <GroupHeading
            title="Moisture"
            detail={
              moistureRangePct &&
              `Target ${formatMoistureRange(moistureRangePct)}`
            }
          />
          <TimeSeriesChart
            quantity="Moisture"
            series={moistureSeries}
            markers={hasTemperatureChart ? moistureMarkers : allMarkers}
            targetRange={moistureRangePct}
            lastDay={lastDay}
            format={format}
            height={96}
          />
        </>
      )}
      <ChartLegend markers={allMarkers} />
    </Card>
  );
});
