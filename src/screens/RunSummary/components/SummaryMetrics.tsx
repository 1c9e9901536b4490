import { sum } from 'd3-array';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { type Metric, MetricRow } from '../../../components/display/MetricRow';
import type { FinishedProjectProps } from '../../../components/states/HarvestGate';
import { METHOD_PROFILES } from '../../../data/methodProfiles';
import {
  formatNumber,
  formatTemperature,
} from '../../../domain/format/formatQuantities';
import { formatYield } from '../../../domain/harvest/formatYield';
import { getTotalInHarvestUnit } from '../../../domain/harvest/projectYields';
import { useIsCompactWidth } from '../../../hooks/layout/useIsCompactWidth';
import { useAppStores } from '../../../hooks/useAppStores';
import { pluralizeNoun } from '../../../utils/pluralizeNoun';

/** How many characters of the figures fit on one line of the card. */
const MAX_LINE_LENGTH = 18;
const GRID_CELL_COUNT = 4;

export const SummaryMetrics = observer(function SummaryMetrics({
  assessment,
  harvest,
}: FinishedProjectProps): ReactElement {
  const { format } = useAppStores().preferences;
  const isCompactWidth = useIsCompactWidth();
  const { project, summary, dayCount } = assessment;
  const totalYield = getTotalInHarvestUnit(assessment, harvest);
  const metrics: Metric[] = [
    { label: 'Yield', value: formatYield(totalYield, format) },
    {
      label: pluralizeNoun(dayCount, 'Day'),
      value: formatNumber(dayCount, format),
    },
  ];
  if (METHOD_PROFILES[project.method].turnIntervalDays !== undefined) {
    metrics.push({
      label: pluralizeNoun(summary.turnCount, 'Turn'),
      value: formatNumber(summary.turnCount, format),
    });
  }
  if (summary.peakTemperature) {
    metrics.push({
      label: 'Peak',
      value: formatTemperature(summary.peakTemperature.value, format),
    });
  }
  const lineLength = sum(metrics, ({ value }) => value?.length);
  const isOverflowing = isCompactWidth || lineLength > MAX_LINE_LENGTH;
  return (
    <MetricRow
      metrics={metrics}
      align="center"
      isGrid={isOverflowing && metrics.length === GRID_CELL_COUNT}
    />
  );
});
