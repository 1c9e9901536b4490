import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ChartCurve } from '../../../components/charts/ChartCurve';
import { Typography } from '../../../components/display/Typography';
import { StatusBadge } from '../../../components/indicators/StatusBadge';
import { RowsCard } from '../../../components/layout/Card';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import {
  comparePeaks,
  isPeakFinal,
  type PeakComparison,
} from '../../../domain/analytics/comparison';
import type { ProjectState } from '../../../domain/assessment/projectState';
import type { DisplayFormat } from '../../../domain/format/displayFormat';
import {
  formatTemperature,
  formatTemperatureValue,
} from '../../../domain/format/formatQuantities';
import { useAppStores } from '../../../hooks/useAppStores';
import { spacingScale } from '../../../theme/metrics';
import { getSeriesStyle } from './seriesStyles';

function describeRow(
  { project, peak, isFirstToPeak }: PeakComparison,
  format: DisplayFormat,
): string {
  if (!peak) {
    return `${project.name}: no temperatures`;
  }
  const peakLabel = isPeakFinal(project) ? 'peak' : 'peak so far';
  const text = `${project.name}: ${peakLabel} ${formatTemperature(peak.tempC, format)} on day ${peak.dayIndex}`;
  return isFirstToPeak ? `${text}, first to peak` : text;
}

/** Each project's peak. The table is also the legend of the charts. */
export const PeakTable = observer(function PeakTable({
  states,
}: {
  states: ProjectState[];
}): ReactElement {
  const { format } = useAppStores().preferences;
  return (
    <RowsCard>
      <View aria-hidden style={styles.row}>
        <Typography variant="badge" color="mutedText" style={layoutStyles.fill}>
          Batch
        </Typography>
        <Typography variant="badge" color="mutedText" style={styles.peak}>
          Peak
        </Typography>
        <Typography variant="badge" color="mutedText" style={styles.day}>
          Day
        </Typography>
      </View>
      {comparePeaks(states).map((row, index) => (
        <View
          key={row.project.id}
          accessible
          role="group"
          aria-label={describeRow(row, format)}
          style={styles.row}
        >
          <Svg width={26} height={8}>
            <ChartCurve
              path="M2 4H24"
              markedPoints={[]}
              {...getSeriesStyle(index)}
            />
          </Svg>
          <WrappingRow style={styles.name}>
            <Typography
              variant="label"
              numberOfLines={3}
              style={layoutStyles.shrink}
            >
              {row.project.name}
            </Typography>
            {row.isFirstToPeak && (
              <StatusBadge
                status="attention"
                label="First to peak"
                icon="trophy-outline"
              />
            )}
          </WrappingRow>
          <View>
            <Typography variant="subheading" style={styles.peak}>
              {row.peak
                ? `${formatTemperatureValue(row.peak.tempC, format)}°`
                : '–'}
            </Typography>
            {row.peak && !isPeakFinal(row.project) && (
              <Typography variant="badge" color="mutedText" style={styles.peak}>
                so far
              </Typography>
            )}
          </View>
          <Typography variant="subheading" style={styles.day}>
            {row.peak?.dayIndex ?? '–'}
          </Typography>
        </View>
      ))}
    </RowsCard>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingVertical: spacingScale.md,
  },
  name: { flex: 1, rowGap: spacingScale.xs },
  peak: { textAlign: 'right' },
  day: { minWidth: 36, textAlign: 'right' },
});
