import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { Typography } from '../../../components/display/Typography';
import { DAY_STATUS_LABELS } from '../../../domain/processRecord/describeDays';
import type { ProcessDay } from '../../../domain/processRecord/processDays';
import { radiusScale, spacingScale } from '../../../theme/metrics';
import { usePalette } from '../../../theme/ThemeContext';
import { formatCount } from '../../../utils/formatCount';
import {
  DAY_APPEARANCES,
  STATUS_ICON_SIZE,
  TURN_ICON,
  TURN_ICON_SIZE,
} from './dayAppearances';

interface DayCellProps {
  day: ProcessDay;
  /** Spoken by screen readers, and not shown. */
  dateLabel: string;
}

export function DayCell({ day, dateLabel }: DayCellProps): ReactElement {
  const palette = usePalette();
  const { date, status, turnCount } = day;
  const { icon, text, surface } = DAY_APPEARANCES[status];
  const isMissing = status === 'missing';
  const labels = [
    dateLabel,
    DAY_STATUS_LABELS[status],
    turnCount > 0 && formatCount(turnCount, 'turn'),
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={labels.filter(Boolean).join(', ')}
      style={[
        styles.cell,
        isMissing && styles.missing,
        {
          backgroundColor: palette[surface],
          borderColor: palette[isMissing ? text : surface],
        },
      ]}
    >
      <Typography variant="badge" color={text}>
        {dayjs(date).date()}
      </Typography>
      <View style={styles.icons}>
        <Icon name={icon} size={STATUS_ICON_SIZE} color={text} />
        {turnCount > 0 && <Icon name={TURN_ICON} size={TURN_ICON_SIZE} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    paddingVertical: spacingScale.xs,
    borderWidth: 1,
    borderRadius: radiusScale.field,
  },
  missing: { borderStyle: 'dashed' },
  icons: { flexDirection: 'row', alignItems: 'center' },
});
