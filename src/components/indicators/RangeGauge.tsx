import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import type { ValueRange } from '../../types/compost';
import { Typography } from '../display/Typography';

const TRACK_HEIGHT = 8;
const THUMB_SIZE = 16;
const LABEL_WIDTH = 56;
/** The track extends this many target widths beyond each end of the target. */
const MARGIN_RATIO = 2;

interface RangeGaugeProps {
  value?: number;
  target: ValueRange;
  formatValue: (value: number) => string;
}

/** A track that shows where `value` lies relative to a target range. */
export function RangeGauge({
  value,
  target,
  formatValue,
}: RangeGaugeProps): ReactElement {
  const palette = usePalette();
  const margin = (target.max - target.min) * MARGIN_RATIO;
  const getPercentage = scaleLinear(
    [target.min - margin, target.max + margin],
    [2, 98],
  ).clamp(true);
  return (
    <View
      accessible
      role="img"
      aria-label={`Target ${formatValue(target.min)} to ${formatValue(target.max)}`}
      style={styles.gauge}
    >
      <View style={[styles.track, { backgroundColor: palette.mutedSurface }]} />
      <View
        style={[
          styles.track,
          {
            left: `${getPercentage(target.min)}%`,
            right: `${100 - getPercentage(target.max)}%`,
            backgroundColor: palette.statusOk,
          },
        ]}
      />
      {value !== undefined && (
        <View
          style={[
            styles.thumb,
            {
              left: `${getPercentage(value)}%`,
              backgroundColor: palette.bodyText,
              borderColor: palette.cardSurface,
            },
          ]}
        />
      )}
      {[target.min, target.max].map((bound) => (
        <Typography
          key={bound}
          variant="badge"
          color="mutedText"
          align="center"
          style={[styles.label, { left: `${getPercentage(bound)}%` }]}
        >
          {formatValue(bound)}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: THUMB_SIZE + spacingScale.xs + spacingScale.lg },
  track: {
    position: 'absolute',
    top: (THUMB_SIZE - TRACK_HEIGHT) / 2,
    left: 0,
    right: 0,
    height: TRACK_HEIGHT,
    borderRadius: radiusScale.pill,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderRadius: radiusScale.pill,
  },
  label: {
    position: 'absolute',
    top: THUMB_SIZE + spacingScale.xs,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
});
