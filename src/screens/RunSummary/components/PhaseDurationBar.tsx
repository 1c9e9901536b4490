import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/display/Typography';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import type { Assessment } from '../../../domain/assessment/assessProject';
import {
  listPhaseDurations,
  type PhaseDuration,
} from '../../../domain/harvest/runSummary';
import { radiusScale, spacingScale } from '../../../theme/metrics';
import type { ColorToken } from '../../../theme/palettes';
import { usePalette } from '../../../theme/ThemeContext';
import { formatCount } from '../../../utils/formatCount';

/** Replaces the curve on the card of a project without temperatures. */
export function PhaseDurationBar({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const palette = usePalette();
  const durations = listPhaseDurations(assessment);
  const getColor = (phase: PhaseDuration['phase']): ColorToken =>
    phase === 'active' ? assessment.project.method : 'mutedText';
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {durations.map(({ phase, dayCount }) => (
          <View
            key={phase}
            style={[
              styles.segment,
              { flex: dayCount, backgroundColor: palette[getColor(phase)] },
            ]}
          />
        ))}
      </View>
      <WrappingRow isJustified>
        {durations.map(({ phase, label, dayCount }) => (
          <Typography key={phase} variant="badge" color={getColor(phase)}>
            {`${label} · ${formatCount(dayCount, 'day')}`}
          </Typography>
        ))}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.sm, paddingVertical: spacingScale.sm },
  bar: { flexDirection: 'row', gap: spacingScale.xs },
  segment: { height: 10, minWidth: 10, borderRadius: radiusScale.pill },
});
