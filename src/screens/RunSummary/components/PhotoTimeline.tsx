import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { Card } from '../../../components/layout/Card';
import type { Photo } from '../../../domain/log/logEntry';
import { spacingScale } from '../../../theme/metrics';
import type { LocalDate } from '../../../types/compost';
import { formatCount } from '../../../utils/formatCount';
import { sampleEvenly } from '../../../utils/sampleEvenly';
import { DatedPhoto } from './DatedPhoto';

const MAX_HIGHLIGHT_COUNT = 4;

interface PhotoTimelineProps {
  /** Oldest first. */
  photos: Photo[];
  startedAt: LocalDate;
}

/** As many photos as fit on the shared card, from the first to the last. */
export function PhotoHighlights({
  photos,
  startedAt,
}: PhotoTimelineProps): ReactElement | null {
  if (photos.length === 0) {
    return null;
  }
  return (
    <View style={styles.highlights}>
      {sampleEvenly(photos, MAX_HIGHLIGHT_COUNT).map((photo) => (
        <DatedPhoto
          key={photo.id}
          photo={photo}
          startedAt={startedAt}
          style={styles.highlight}
        />
      ))}
    </View>
  );
}

/** Every photo. Renders nothing if `PhotoHighlights` shows them all. */
export function PhotoTimeline({
  photos,
  startedAt,
}: PhotoTimelineProps): ReactElement | null {
  if (photos.length <= MAX_HIGHLIGHT_COUNT) {
    return null;
  }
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
