import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { Card } from '../../../components/layout/Card';
import type { Photo } from '../../../domain/log/logEntry';
import { spacingScale } from '../../../theme/metrics';
import type { LocalDate } from '../../../types/compost';
import { formatCount } from '../../../utils/formatCount';
import { DatedPhoto } from './DatedPhoto';

interface PhotoTimelineProps {
  /** Oldest first. */
  photos: Photo[];
  startedAt: LocalDate;
}

interface PhotoHighlightsProps extends PhotoTimelineProps {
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

export function PhotoTimeline({
  photos,
  startedAt,
}: PhotoTimelineProps): ReactElement {
  return (
    <Card>
      <GroupHeading
        title="Photo timeline"
        detail={formatCount(photos.length, 'photo')}
      />
      <FlatList
        horizontal
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item }) => (
          <DatedPhoto
            photo={item}
            startedAt={startedAt}
            style={styles.listItem}
          />
        )}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  highlights: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacingScale.sm,
  },
  highlight: { flex: 1, maxWidth: 160 },
  list: { gap: spacingScale.sm },
  listItem: { width: 88 },
});
