import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../../components/controls/ListRow';
import { getStartOfDay } from '../../../../domain/calendar';
import { formatRelativeDate } from '../../../../domain/format/formatDates';
import type { Project } from '../../../../domain/project/project';
import { getFilledDate } from '../../../../domain/project/projectSchedule';
import { useAppStores } from '../../../../hooks/useAppStores';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import type { Timestamp } from '../../../../types/compost';

/** When the project was marked full. It can be corrected in the active phase. */
export const FullDateRow = observer(function FullDateRow({
  project,
}: {
  project: Project;
}): ReactElement {
  const { feedback, phases, preferences, services, time } = useAppStores();
  const { DatePicker } = services.views;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const fullDate = getFilledDate(project);
  const { runAction: saveFullDate } = useAsyncAction(
    async (filledAt: Timestamp) => {
      feedback.showConfirmation(
        'Date changed',
        await phases.markProjectFull(project.id, filledAt),
      );
    },
  );

  return (
    <View>
      <ListRow
        icon="calendar-check-outline"
        title="Marked full"
        value={formatRelativeDate(fullDate, time.today, preferences.format)}
        onPress={
          project.phase === 'active' ? () => setIsPickerOpen(true) : undefined
        }
      />
      {isPickerOpen && (
        <DatePicker
          title="When was it full?"
          mode="date"
          value={getStartOfDay(fullDate)}
          minimum={getStartOfDay(project.startedAt)}
          maximum={time.now}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(timestamp) => {
            setIsPickerOpen(false);
            saveFullDate(timestamp);
          }}
        />
      )}
    </View>
  );
});
