import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/controls/ListRow';
import { FieldError } from '../../../components/forms/FieldError';
import { getLocalDate, getStartOfDay } from '../../../domain/calendar';
import { formatRelativeDate } from '../../../domain/format/formatDates';
import { useAppStores } from '../../../hooks/useAppStores';
import type { LocalDate } from '../../../types/compost';

interface StartDateFieldProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  error?: string;
}

export const StartDateField = observer(function StartDateField({
  value,
  onChange,
  error,
}: StartDateFieldProps): ReactElement {
  const { preferences, services, time } = useAppStores();
  const { DatePicker } = services.views;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View>
      <ListRow
        icon="calendar-outline"
        title="Started"
        value={formatRelativeDate(value, time.today, preferences.format)}
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldError error={error} />
      {isPickerOpen && (
        <DatePicker
          title="Start date"
          mode="date"
          value={getStartOfDay(value)}
          maximum={time.now}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(timestamp) => {
            setIsPickerOpen(false);
            onChange(getLocalDate(timestamp));
          }}
        />
      )}
    </View>
  );
});
