import { type ReactElement, useMemo } from 'react';
import { TimeSeriesChart } from '../../../components/charts/TimeSeriesChart';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { Card } from '../../../components/layout/Card';
import type { DisplayFormat } from '../../../domain/format/displayFormat';
import type { LogEntry } from '../../../domain/log/logEntry';
import { formatRuleRange } from '../../../domain/processRecord/describeRule';
import type { ProcessRecord } from '../../../domain/processRecord/processRecord';
import { useLogCharts } from '../../../hooks/useLogCharts';
import type { LocalDate } from '../../../types/compost';
import { getChartBand } from '../getChartBand';

interface RecordChartProps {
  record: ProcessRecord;
  entries: readonly LogEntry[];
  startedAt: LocalDate;
  format: DisplayFormat;
}

export function RecordChart({
  record,
  entries,
  startedAt,
  format,
}: RecordChartProps): ReactElement {
  const { temperatureSeries, turnMarkers } = useLogCharts(entries, startedAt);
  const band = useMemo(() => getChartBand(record), [record]);
  return (
    <Card>
      <GroupHeading
        title="Temperature"
        detail={`${formatRuleRange(record.rule.temperatureRangeC, format)} · ▲ turn`}
      />
      <TimeSeriesChart
        quantity="Temperature"
        series={temperatureSeries}
        markers={[turnMarkers]}
        targetRange={band}
        format={format}
        height={160}
      />
    </Card>
  );
}
