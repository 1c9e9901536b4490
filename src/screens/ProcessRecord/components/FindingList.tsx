import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { IconTile } from '../../../components/display/IconTile';
import { Typography } from '../../../components/display/Typography';
import { RowsCard } from '../../../components/layout/Card';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import type { Finding } from '../../../domain/processRecord/findings';
import { spacingScale } from '../../../theme/metrics';
import { ComparisonBadge } from './ComparisonBadge';

export function FindingList({
  findings,
}: {
  findings: Finding[];
}): ReactElement {
  return (
    <>
      <GroupHeading title="What the log shows" />
      <RowsCard>
        {findings.map(({ title, icon, value, detail, comparison }) => (
          <View key={title} accessible style={styles.row}>
            <IconTile icon={icon} />
            <View style={styles.text}>
              <WrappingRow isJustified>
                <Typography variant="label" style={layoutStyles.shrink}>
                  {`${title} · ${value}`}
                </Typography>
                {comparison && <ComparisonBadge comparison={comparison} />}
              </WrappingRow>
              <Typography variant="caption" color="mutedText">
                {detail}
              </Typography>
            </View>
          </View>
        ))}
      </RowsCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacingScale.md,
    paddingVertical: spacingScale.md,
  },
  text: { flex: 1, gap: spacingScale.xs },
});
