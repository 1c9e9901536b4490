import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { MISSING_PHOTO_TEXT } from '../../data/photoText';
import type { Photo } from '../../domain/log/logEntry';
import { useAppStores } from '../../hooks/useAppStores';
import { usePalette } from '../../theme/ThemeContext';
import { Icon } from '../display/Icon';

interface PhotoImageProps {
  photo: Photo;
  onLoadEnd?: () => void;
  /** Must give the image a size. */
  style?: StyleProp<ViewStyle>;
}

/** A photo cropped to its frame, or an icon for why its file is missing. */
export const PhotoImage = observer(function PhotoImage({
  photo,
  onLoadEnd,
  style,
}: PhotoImageProps): ReactElement {
  const { photoFiles } = useAppStores();
  const palette = usePalette();
  const status = photoFiles.getStatus(photo);
  return (
    <View
      style={[styles.frame, { backgroundColor: palette.mutedSurface }, style]}
    >
      {status === 'present' && (
        <Image
          accessibilityLabel="Photo"
          accessibilityIgnoresInvertColors
          source={{ uri: photoFiles.getUri(photo) }}
          resizeMethod="resize"
          onLoadEnd={onLoadEnd}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'downloading' && (
        <ActivityIndicator
          accessible
          aria-label="Downloading the photo"
          color={palette.mutedText}
        />
      )}
      {(status === 'notUploaded' || status === 'unavailable') && (
        <View
          accessible
          role="img"
          aria-label={MISSING_PHOTO_TEXT[status].title}
        >
          <Icon name={MISSING_PHOTO_TEXT[status].icon} color="mutedText" />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
