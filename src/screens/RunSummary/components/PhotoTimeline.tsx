import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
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
  list: { gap: spacingScale.sm },
  listItem: { width: 88 },
});
