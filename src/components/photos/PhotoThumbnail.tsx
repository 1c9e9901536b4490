import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { formatTimestamp } from '../../domain/format/formatDates';
import type { Photo } from '../../domain/log/logEntry';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { radiusScale } from '../../theme/metrics';
import { PressableArea } from '../controls/PressableArea';
import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailProps {
  photo: Photo;
  onLoadEnd?: () => void;
  /** The default size is that of the minimum touch target. */
  style?: StyleProp<ViewStyle>;
}

/** A small photo that opens the viewer. */
export const PhotoThumbnail = observer(function PhotoThumbnail({
  photo,
  onLoadEnd,
  style,
}: PhotoThumbnailProps): ReactElement {
  const { preferences, time } = useAppStores();
  const navigation = useAppNavigation();
  const timeText = formatTimestamp(
    photo.takenAt,
    time.today,
    preferences.format,
  );
  return (
    <PressableArea
      aria-label={`View photo, ${timeText}`}
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          projectId: photo.projectId,
          photoId: photo.id,
        })
      }
      style={[styles.thumbnail, style]}
    >
      <PhotoImage
        photo={photo}
        onLoadEnd={onLoadEnd}
        style={StyleSheet.absoluteFill}
      />
    </PressableArea>
  );
});

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radiusScale.field, overflow: 'hidden' },
});
