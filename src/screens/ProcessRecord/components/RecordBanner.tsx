import type { ReactElement } from 'react';
import { LargeValue } from '../../../components/display/LargeValue';
import { MetricRow } from '../../../components/display/MetricRow';
import { Typography } from '../../../components/display/Typography';
import { ProgressBar } from '../../../components/indicators/ProgressBar';
import { BannerCard } from '../../../components/layout/BannerCard';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import {
  compareCount,
  countElapsedHours,
} from '../../../domain/processRecord/findings';
import type { ProcessRecord } from '../../../domain/processRecord/processRecord';
import type { Project } from '../../../domain/project/project';
import { formatCount } from '../../../utils/formatCount';
import { pluralizeNoun } from '../../../utils/pluralizeNoun';
import { ComparisonBadge } from './ComparisonBadge';

interface RecordBannerProps {
  project: Project;
  record: ProcessRecord;
}

export function RecordBanner({
  project,
  record,
}: RecordBannerProps): ReactElement {
  const { rule, longestRun, countedDayCount, countedTurnCount } = record;
  const label = rule.requiresConsecutiveDays
    ? 'Qualifying days in a row'
    : 'Qualifying days';
  const hourCount = longestRun && countElapsedHours(longestRun);
  const elapsedText = hourCount === undefined ? 'Unknown' : `${hourCount} h`;
  return (
    <BannerCard>
      <Typography variant="caption" color="mutedText">
        {`${project.name} · ${label}`}
      </Typography>
      <WrappingRow isJustified>
        <LargeValue
          value={String(countedDayCount)}
          unit={` ${pluralizeNoun(countedDayCount, 'day')}`}
        />
        <ComparisonBadge
          comparison={compareCount(countedDayCount, rule.minDayCount)}
        />
      </WrappingRow>
      <ProgressBar
        label={label}
        fraction={countedDayCount / rule.minDayCount}
        segmentCount={rule.minDayCount}
        color="statusOk"
      />
      <MetricRow
        metrics={[
          {
            label: 'Longest run',
            value: longestRun && formatCount(longestRun.dayCount, 'day'),
          },
          {
            label: 'Run time',
            value: longestRun && elapsedText,
          },
          {
            label: pluralizeNoun(countedTurnCount, 'Turn'),
            value: String(countedTurnCount),
          },
        ]}
      />
    </BannerCard>
  );
}
