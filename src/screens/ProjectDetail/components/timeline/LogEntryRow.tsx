import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../../components/controls/ListRow';
import { IconTile } from '../../../../components/display/IconTile';
import { PhotoThumbnail } from '../../../../components/photos/PhotoThumbnail';
import { SyncIndicator } from '../../../../components/sync/SyncIndicator';
import { formatTimestamp } from '../../../../domain/format/formatDates';
import { describeEntry } from '../../../../domain/log/describeEntry';
import { getEntryTime } from '../../../../domain/log/logEntry';
import type { TimelineItem } from '../../../../domain/photos/photoEntries';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppStores } from '../../../../hooks/useAppStores';
import { spacingScale } from '../../../../theme/metrics';
import type { Method } from '../../../../types/compost';

interface LogEntryRowProps extends TimelineItem {
  method: Method;
  isProjectFinished: boolean;
}

export const LogEntryRow = observer(function LogEntryRow({
  entry,
  photo,
  method,
  isProjectFinished,
}: LogEntryRowProps): ReactElement {
  const { preferences, time } = useAppStores();
  const navigation = useAppNavigation();
  const { icon, title, detail, note } = describeEntry(
    entry,
    preferences.format,
    method,
  );
  const timeText = formatTimestamp(
    getEntryTime(entry),
    time.today,
    preferences.format,
  );

  function openEntry(): void {
    const { projectId } = entry;
    if (entry.kind === 'photo') {
      navigation.navigate('PhotoViewer', { projectId, photoId: entry.id });
    } else if (isProjectFinished) {
      navigation.navigate('NoteForm', { projectId, entry });
    } else if (entry.kind === 'reading') {
      navigation.navigate('LogReading', { projectId, reading: entry, photo });
    } else if (entry.kind === 'turn') {
      navigation.navigate('LogTurn', { projectId, turn: entry });
    } else if (entry.kind === 'careEvent') {
      navigation.navigate('LogCare', { projectId, event: entry });
    } else if (entry.kind === 'symptom') {
      navigation.navigate('EditSymptom', { entry });
    } else {
      navigation.navigate('PartialHarvest', { projectId, harvest: entry });
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      detail={[timeText, detail, note].filter(Boolean).join(' · ')}
      maxDetailLineCount={3}
      trailing={
        <View style={styles.trailing}>
          {photo && <PhotoThumbnail photo={photo} />}
          <SyncIndicator
            records={photo && photo !== entry ? [entry, photo] : [entry]}
          />
        </View>
      }
      onPress={openEntry}
    />
  );
});

const styles = StyleSheet.create({
  trailing: {
    alignItems: 'flex-end',
    gap: spacingScale.xs,
    paddingVertical: spacingScale.sm,
  },
});
