import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Typography } from '../../../components/display/Typography';
import { PhotoThumbnail } from '../../../components/photos/PhotoThumbnail';
import { getDayIndex } from '../../../domain/calendar';
import type { Photo } from '../../../domain/log/logEntry';
import { spacingScale } from '../../../theme/metrics';
import type { LocalDate } from '../../../types/compost';

interface DatedPhotoProps {
  photo: Photo;
  startedAt: LocalDate;
  onLoadEnd?: () => void;
  /** Must give the photo a width. */
  style: StyleProp<ViewStyle>;
}

export function DatedPhoto({
  photo,
  startedAt,
  onLoadEnd,
  style,
}: DatedPhotoProps): ReactElement {
  return (
    <View style={style}>
      <PhotoThumbnail
        photo={photo}
        onLoadEnd={onLoadEnd}
        style={styles.thumbnail}
      />
      <Typography variant="badge" color="mutedText" align="center">
        {`Day ${getDayIndex(startedAt, photo.takenAt)}`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '100%', aspectRatio: 1.2, marginBottom: spacingScale.xs },
});
