import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/controls/ActionButton';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { Typography } from '../../../components/display/Typography';
import { Card } from '../../../components/layout/Card';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import type { DisplayFormat } from '../../../domain/format/displayFormat';
import { formatCalendarDate } from '../../../domain/format/formatDates';
import {
  groupIntoMonths,
  listWeekdayNames,
} from '../../../domain/processRecord/calendarMonths';
import { COUNTING_EXPLANATION } from '../../../domain/processRecord/describeRule';
import type { ProcessDay } from '../../../domain/processRecord/processDays';
import { spacingScale } from '../../../theme/metrics';
import type { LocalDate } from '../../../types/compost';
import { CalendarLegend } from './CalendarLegend';
import { DayCell } from './DayCell';

const MONTHS_PER_PAGE = 3;

interface DayCalendarProps {
  days: ProcessDay[];
  today: LocalDate;
  format: DisplayFormat;
}

export function DayCalendar({
  days,
  today,
  format,
}: DayCalendarProps): ReactElement {
  const [visibleMonthCount, setVisibleMonthCount] = useState(MONTHS_PER_PAGE);
  const months = groupIntoMonths(days, format);
  return (
    <Card>
      {months.slice(0, visibleMonthCount).map(({ title, weeks }) => (
        <Fragment key={title}>
          <GroupHeading title={title} />
          <View style={styles.grid}>
            <View aria-hidden style={styles.week}>
              {listWeekdayNames(format).map((name) => (
                <Typography
                  key={name}
                  variant="badge"
                  color="mutedText"
                  align="center"
                  style={layoutStyles.fill}
                >
                  {name}
                </Typography>
              ))}
            </View>
            {weeks.map((week, weekIndex) => (
              <View key={weekIndex} style={styles.week}>
                {week.map((day, columnIndex) => (
                  <View key={columnIndex} style={layoutStyles.fill}>
                    {day && (
                      <DayCell
                        day={day}
                        dateLabel={formatCalendarDate(day.date, today, format)}
                      />
                    )}
                  </View>
                ))}
              </View>
            ))}
          </View>
        </Fragment>
      ))}
      {months.length > visibleMonthCount && (
        <ActionButton
          label="Show later months"
          emphasis="tonal"
          isCompact
          onPress={() =>
            setVisibleMonthCount(visibleMonthCount + MONTHS_PER_PAGE)
          }
        />
      )}
      <CalendarLegend days={days} />
      <Typography variant="caption" color="mutedText">
        {COUNTING_EXPLANATION}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacingScale.xs },
  week: { flexDirection: 'row', gap: spacingScale.xs },
});
