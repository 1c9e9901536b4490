import { range } from 'd3-array';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import type { DisplayFormat } from '../../../domain/format/displayFormat';
import { formatClockTime } from '../../../domain/format/formatDates';
import { useAppStores } from '../../../hooks/useAppStores';
import { useDialogs } from '../../../hooks/useDialogs';
import { useSetting } from '../../../hooks/useSetting';

const TITLE = 'Remind me at';
const FIRST_LISTED_HOUR = 5;
/** The night hours come last, so the usual choices need no scrolling. */
const LISTED_HOURS = [
  ...range(FIRST_LISTED_HOUR, 24),
  ...range(FIRST_LISTED_HOUR),
];

function formatHour(hour: number, format: DisplayFormat): string {
  // A fixed date, because a daylight-saving change could skip `hour` today.
  return formatClockTime(new Date(2001, 0, 10, hour).getTime(), format);
}

export const ReminderHourRow = observer(
  function ReminderHourRow(): ReactElement {
    const { format } = useAppStores().preferences;
    const { showMenu } = useDialogs();
    const { value, onChange } = useSetting('reminderHour');

    const openMenu = (): void =>
      showMenu({
        title: TITLE,
        items: LISTED_HOURS.map((hour) => ({
          label: formatHour(hour, format),
          isSelected: hour === value,
          onPress: () => onChange(hour),
        })),
      });

    return (
      <ListRow
        title={TITLE}
        icon="clock-outline"
        value={formatHour(value, format)}
        onPress={openMenu}
      />
    );
  },
);
