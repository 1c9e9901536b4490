import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { getStartOfDay } from '../../domain/calendar';
import { formatTimestamp } from '../../domain/format/formatDates';
import { useAppStores } from '../../hooks/useAppStores';
import type { LocalDate, Timestamp } from '../../types/compost';
import { Chip } from '../controls/Chip';

interface EntryTimeChipProps {
  /** Null stands for the moment of saving. */
  value: Timestamp | null;
  onChange: (value: Timestamp) => void;
  earliestDate: LocalDate;
}

/** Shows when something happened, and opens a picker to backdate it. */
export const EntryTimeChip = observer(function EntryTimeChip({
  value,
  onChange,
  earliestDate,
}: EntryTimeChipProps): ReactElement {
  const { preferences, services, time } = useAppStores();
  const { DatePicker } = services.views;
  const [openedAt, setOpenedAt] = useState<Timestamp>();
  const label =
    value === null
      ? 'Now'
      : formatTimestamp(value, time.today, preferences.format);
  return (
    <>
      <Chip
        icon="clock-outline"
        label={label}
        accessibilityLabel={`Date and time, ${label}`}
        onPress={() => setOpenedAt(services.clock.getCurrentTime())}
      />
      {openedAt !== undefined && (
        <DatePicker
          title="When was this?"
          mode="datetime"
          value={value ?? openedAt}
          minimum={Math.min(getStartOfDay(earliestDate), openedAt)}
          maximum={openedAt}
          onCancel={() => setOpenedAt(undefined)}
          onConfirm={(selectedTime) => {
            setOpenedAt(undefined);
            onChange(selectedTime);
          }}
        />
      )}
    </>
  );
});
