import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { Typography } from '../../../components/display/Typography';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import { DAY_STATUS_LABELS } from '../../../domain/processRecord/describeDays';
import type { ProcessDay } from '../../../domain/processRecord/processDays';
import { spacingScale } from '../../../theme/metrics';
import {
  DAY_APPEARANCES,
  STATUS_ICON_SIZE,
  TURN_ICON,
  TURN_ICON_SIZE,
} from './dayAppearances';

/** Explains the statuses that occur in `days`. */
export function CalendarLegend({ days }: { days: ProcessDay[] }): ReactElement {
  const statuses = new Set(days.map((day) => day.status));
  return (
    <WrappingRow style={styles.legend}>
      {Array.from(statuses, (status) => (
        <View key={status} style={styles.item}>
          <Icon
            name={DAY_APPEARANCES[status].icon}
            size={STATUS_ICON_SIZE}
            color={DAY_APPEARANCES[status].text}
          />
          <Typography variant="caption">{DAY_STATUS_LABELS[status]}</Typography>
        </View>
      ))}
      <View style={styles.item}>
        <Icon name={TURN_ICON} size={TURN_ICON_SIZE} />
        <Typography variant="caption">Turn</Typography>
      </View>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacingScale.md, rowGap: spacingScale.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
});
