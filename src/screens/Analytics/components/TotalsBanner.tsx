import type { ReactElement } from 'react';
import { MetricRow } from '../../../components/display/MetricRow';
import { Typography } from '../../../components/display/Typography';
import { YieldValue } from '../../../components/display/YieldValue';
import { BannerCard } from '../../../components/layout/BannerCard';
import { Divider } from '../../../components/layout/Card';
import type { ProjectStatistics } from '../../../domain/analytics/summarizeProjects';
import type { DisplayFormat } from '../../../domain/format/displayFormat';
import {
  formatDegrees,
  formatNumber,
} from '../../../domain/format/formatQuantities';
import { formatYield } from '../../../domain/harvest/formatYield';
import { pluralizeNoun } from '../../../utils/pluralizeNoun';

interface TotalsBannerProps {
  statistics: ProjectStatistics;
  format: DisplayFormat;
}

export function TotalsBanner({
  statistics,
  format,
}: TotalsBannerProps): ReactElement {
  const { projectCount, averageDaysToFinish, averagePeakC } = statistics;
  const [firstTotal, secondTotal] = statistics.totalYields;
  const metrics = [
    {
      label: pluralizeNoun(projectCount, 'Batch', 'Batches'),
      value: formatNumber(projectCount, format),
    },
    {
      label: 'Avg. days',
      value:
        averageDaysToFinish === undefined
          ? undefined
          : formatNumber(averageDaysToFinish, format),
    },
    {
      label: 'Avg. peak',
      value:
        averagePeakC === undefined
          ? undefined
          : formatDegrees(averagePeakC, format),
    },
  ];
  return (
    <BannerCard>
      <Typography variant="caption" color="mutedText">
        Compost made
      </Typography>
      {firstTotal ? (
        <YieldValue amount={firstTotal} format={format} />
      ) : (
        <Typography variant="heading">
          Your first harvest is on its way
        </Typography>
      )}
      {secondTotal && (
        <Typography variant="subheading">
          {`plus ${formatYield(secondTotal, format)} measured by volume`}
        </Typography>
      )}
      <Divider />
      <MetricRow metrics={metrics} />
    </BannerCard>
  );
}
