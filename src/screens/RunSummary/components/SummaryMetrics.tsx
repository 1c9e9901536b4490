import { sum } from 'd3-array';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { type Metric, MetricRow } from '../../../components/display/MetricRow';
import type { FinishedProjectProps } from '../../../components/states/HarvestGate';
import {
  formatNumber,
  formatTemperature,
} from '../../../domain/format/formatQuantities';
import { formatYield } from '../../../domain/harvest/formatYield';
import { getTotalInHarvestUnit } from '../../../domain/harvest/projectYields';
import { useAppStores } from '../../../hooks/useAppStores';
import { useIsCompactWidth } from '../../../hooks/useIsCompactWidth';

/** How many characters of the figures fit on one line of the card. */
const MAX_LINE_LENGTH = 18;

export const SummaryMetrics = observer(function SummaryMetrics({
  assessment,
  harvest,
}: FinishedProjectProps): ReactElement {
  const { format } = useAppStores().preferences;
  const isCompactWidth = useIsCompactWidth();
  const { summary, dayCount } = assessment;
  const totalYield = getTotalInHarvestUnit(assessment, harvest);
  const metrics: Metric[] = [
    { label: 'Yield', value: formatYield(totalYield, format) },
    { label: 'Days', value: formatNumber(dayCount, format) },
    { label: 'Turns', value: formatNumber(summary.turnCount, format) },
  ];
  if (summary.peakTemperature) {
    metrics.push({
      label: 'Peak',
      value: formatTemperature(summary.peakTemperature.value, format),
    });
  }
  const lineLength = sum(metrics, ({ value }) => value?.length);
  return (
    <MetricRow
      metrics={metrics}
      align="center"
      isGrid={isCompactWidth || lineLength > MAX_LINE_LENGTH}
    />
  );
});
