import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../../domain/log/logEntry';
import { spacingScale } from '../../../theme/metrics';
import type { LocalDate } from '../../../types/compost';
import { DatedPhoto } from './DatedPhoto';

interface PhotoHighlightsProps {
  /** Oldest first. */
  photos: Photo[];
  startedAt: LocalDate;
  onPhotoLoadEnd: (photoId: string) => void;
}

/** The row of photos on the shared card. */
export function PhotoHighlights({
  photos,
  startedAt,
  onPhotoLoadEnd,
}: PhotoHighlightsProps): ReactElement | null {
  if (photos.length === 0) {
    return null;
  }
  return (
    <View style={styles.highlights}>
      {photos.map((photo) => (
        <DatedPhoto
          key={photo.id}
          photo={photo}
          startedAt={startedAt}
          onLoadEnd={() => onPhotoLoadEnd(photo.id)}
          style={styles.highlight}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  highlights: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacingScale.sm,
  },
  highlight: { flex: 1, maxWidth: 160 },
});
