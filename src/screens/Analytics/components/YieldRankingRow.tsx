import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/controls/ListRow';
import { MethodTile } from '../../../components/display/IconTile';
import { Typography } from '../../../components/display/Typography';
import type { RankedProject } from '../../../domain/analytics/rankYields';
import type { DisplayFormat } from '../../../domain/format/displayFormat';
import {
  formatYieldPerVolume,
  type YieldUnit,
} from '../../../domain/harvest/formatYield';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatCount } from '../../../utils/formatCount';

interface YieldRankingRowProps {
  entry: RankedProject;
  yieldUnit: YieldUnit;
  format: DisplayFormat;
}

export function YieldRankingRow({
  entry,
  yieldUnit,
  format,
}: YieldRankingRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { project, dayCount, yieldPerLitre } = entry;
  const { value, unit } = formatYieldPerVolume(
    yieldPerLitre,
    yieldUnit,
    format,
  );
  return (
    <ListRow
      leading={<MethodTile method={project.method} />}
      title={project.name}
      detail={formatCount(dayCount, 'day')}
      trailing={
        <View accessible>
          <Typography variant="subheading" align="right">
            {value}
          </Typography>
          <Typography variant="caption" color="mutedText" align="right">
            {unit}
          </Typography>
        </View>
      }
      onPress={() =>
        navigation.navigate('RunSummary', { projectId: project.id })
      }
    />
  );
}
