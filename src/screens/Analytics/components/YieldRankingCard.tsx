import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { Typography } from '../../../components/display/Typography';
import { Card, Divider } from '../../../components/layout/Card';
import type { YieldRankings } from '../../../domain/analytics/rankYields';
import type { DisplayFormat } from '../../../domain/format/displayFormat';
import { YIELD_UNIT_LABELS } from '../../../domain/harvest/formatYield';
import { formatCount } from '../../../utils/formatCount';
import { YieldRankingRow } from './YieldRankingRow';

const VOLUME_UNIT_NAMES = { metric: 'litre', us: 'gallon' };

interface YieldRankingCardProps extends YieldRankings {
  format: DisplayFormat;
}

export function YieldRankingCard({
  rankings,
  unrankedCount,
  format,
}: YieldRankingCardProps): ReactElement {
  return (
    <Card>
      <GroupHeading
        title={`Best yield per ${VOLUME_UNIT_NAMES[format.unitSystem]}`}
      />
      {rankings.length === 0 && (
        <Typography color="mutedText">
          Give a batch its starting volume, and it is ranked here once you
          harvest it.
        </Typography>
      )}
      {rankings.map(({ yieldUnit, entries }) => (
        <View key={yieldUnit}>
          {rankings.length > 1 && (
            <Typography role="heading" variant="badge" color="mutedText">
              {YIELD_UNIT_LABELS[yieldUnit]}
            </Typography>
          )}
          {entries.map((entry, index) => (
            <Fragment key={entry.project.id}>
              {index > 0 && <Divider />}
              <YieldRankingRow
                entry={entry}
                yieldUnit={yieldUnit}
                format={format}
              />
            </Fragment>
          ))}
        </View>
      ))}
      {unrankedCount > 0 && (
        <Typography variant="caption" color="mutedText">
          {`Not ranked: ${formatCount(unrankedCount, 'batch', 'batches')} with no starting volume.`}
        </Typography>
      )}
    </Card>
  );
}
