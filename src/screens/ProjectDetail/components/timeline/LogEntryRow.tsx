import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ListRow } from '../../../../components/controls/ListRow';
import { IconTile } from '../../../../components/display/IconTile';
import { formatTimestamp } from '../../../../domain/format/formatDates';
import { describeEntry } from '../../../../domain/log/describeEntry';
import { getEntryTime, type LogEntry } from '../../../../domain/log/logEntry';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppStores } from '../../../../hooks/useAppStores';

interface LogEntryRowProps {
  entry: LogEntry;
  isProjectFinished: boolean;
}

export const LogEntryRow = observer(function LogEntryRow({
  entry,
  isProjectFinished,
}: LogEntryRowProps): ReactElement {
  const { preferences, time } = useAppStores();
  const navigation = useAppNavigation();
  const { icon, title, note } = describeEntry(entry, preferences.format);
  const timeText = formatTimestamp(
    getEntryTime(entry),
    time.today,
    preferences.format,
  );

  function openEditor(): void {
    const { projectId } = entry;
    if (entry.kind === 'photo') {
      return;
    }
    if (isProjectFinished) {
      navigation.navigate('EditNote', { projectId, entry });
    } else if (entry.kind === 'reading') {
      navigation.navigate('LogReading', { projectId, reading: entry });
    } else {
      navigation.navigate('LogTurn', { projectId, turn: entry });
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      detail={note ? `${timeText} · ${note}` : timeText}
      maxDetailLineCount={3}
      onPress={openEditor}
    />
  );
});
