import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { type Metric, MetricRow } from '../../../components/display/MetricRow';
import type { FinishedProjectProps } from '../../../components/states/HarvestGate';
import {
  formatNumber,
  formatTemperature,
} from '../../../domain/format/formatQuantities';
import { formatYield } from '../../../domain/harvest/formatYield';
import { useAppStores } from '../../../hooks/useAppStores';
import { useIsCompactWidth } from '../../../hooks/useIsCompactWidth';
import { splitIntoChunks } from '../../../utils/splitIntoChunks';

export const SummaryMetrics = observer(function SummaryMetrics({
  assessment,
  harvest,
}: FinishedProjectProps): ReactElement {
  const { format } = useAppStores().preferences;
  const columnCount = useIsCompactWidth() ? 2 : 4;
  const { summary, dayCount } = assessment;
  const metrics: Metric[] = [
    { label: 'Yield', value: formatYield(harvest, format) },
    { label: 'Days', value: formatNumber(dayCount, format) },
    { label: 'Turns', value: formatNumber(summary.turnCount, format) },
  ];
  if (summary.peakTemperature) {
    metrics.push({
      label: 'Peak',
      value: formatTemperature(summary.peakTemperature.value, format),
    });
  }
  return (
    <>
      {splitIntoChunks(metrics, columnCount).map((row, index) => (
        <MetricRow key={index} metrics={row} align="center" />
      ))}
    </>
  );
});
