import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { Typography } from '../../../components/display/Typography';
import { Card } from '../../../components/layout/Card';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { METHOD_LABELS } from '../../../data/labels';
import type { MethodCount } from '../../../domain/analytics/summarizeProjects';
import { radiusScale, spacingScale } from '../../../theme/metrics';
import { usePalette } from '../../../theme/ThemeContext';

const BAR_HEIGHT = 14;

export function MethodBarChart({
  counts,
}: {
  counts: MethodCount[];
}): ReactElement {
  const palette = usePalette();
  const maxCount = Math.max(...counts.map(({ projectCount }) => projectCount));
  const description = counts
    .map(
      ({ method, projectCount }) =>
        `${METHOD_LABELS[method].name} ${projectCount}`,
    )
    .join(', ');
  return (
    <Card>
      <GroupHeading title="Batches by method" />
      {/* Two columns, so that the longest name sets where every bar starts. */}
      <View accessible role="img" aria-label={description} style={styles.chart}>
        <View style={styles.column}>
          {counts.map(({ method }) => (
            <Typography key={method}>{METHOD_LABELS[method].name}</Typography>
          ))}
        </View>
        <View style={[styles.column, layoutStyles.fill]}>
          {counts.map(({ method, projectCount }) => (
            <View key={method} style={styles.row}>
              <View
                style={[
                  styles.bar,
                  { flex: projectCount, backgroundColor: palette[method] },
                ]}
              />
              <Typography variant="label">{projectCount}</Typography>
              <View style={{ flex: maxCount - projectCount }} />
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacingScale.lg },
  column: { gap: spacingScale.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  bar: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    marginRight: spacingScale.sm,
    borderRadius: radiusScale.pill,
  },
});
