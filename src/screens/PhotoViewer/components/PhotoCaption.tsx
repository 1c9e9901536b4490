import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { Typography } from '../../../components/display/Typography';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { getDayIndex } from '../../../domain/calendar';
import { formatTimestamp } from '../../../domain/format/formatDates';
import { describeEntry } from '../../../domain/log/describeEntry';
import type { LogEntry, Photo } from '../../../domain/log/logEntry';
import {
  findPhotoReading,
  isPhotoOnlyReading,
} from '../../../domain/photos/photoEntries';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStores } from '../../../hooks/useAppStores';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import type { LocalDate } from '../../../types/compost';

interface PhotoCaptionProps {
  photo: Photo;
  entries: readonly LogEntry[];
  startedAt: LocalDate;
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
}

/** Describes a photo, between buttons that are the alternative to swiping. */
export const PhotoCaption = observer(function PhotoCaption({
  photo,
  entries,
  startedAt,
  index,
  photoCount,
  onIndexChange,
}: PhotoCaptionProps): ReactElement {
  const { preferences, time } = useAppStores();
  const { format } = preferences;
  const reading = findPhotoReading(entries, photo);
  const description =
    reading && !isPhotoOnlyReading(reading)
      ? describeEntry(reading, format)
      : undefined;
  const positionText = `${index + 1} of ${photoCount}`;
  useAnnouncement(`Photo ${positionText}`);

  return (
    <View style={styles.row}>
      <View style={styles.buttonSlot}>
        {index > 0 && (
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            onPress={() => onIndexChange(index - 1)}
          />
        )}
      </View>
      <View accessible style={layoutStyles.fill}>
        <Typography variant="heading" align="center">
          Day {getDayIndex(startedAt, photo.takenAt)}
        </Typography>
        {description && (
          <Typography align="center" numberOfLines={2}>
            {[description.title, description.note].filter(Boolean).join(' · ')}
          </Typography>
        )}
        <Typography variant="caption" color="mutedText" align="center">
          {formatTimestamp(photo.takenAt, time.today, format)} · {positionText}
        </Typography>
      </View>
      <View style={styles.buttonSlot}>
        {index < photoCount - 1 && (
          <IconButton
            icon="chevron-right"
            label="Next photo"
            onPress={() => onIndexChange(index + 1)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Fits the longest caption, so that the photo stays in place between pages.
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 88 },
  buttonSlot: { width: MIN_TOUCH_SIZE },
});
