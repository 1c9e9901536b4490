import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Image, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import { ActionButton } from '../../../components/controls/ActionButton';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import { LoadingIndicator } from '../../../components/states/LoadingIndicator';
import { MISSING_PHOTO_TEXT } from '../../../data/photoText';
import type { Photo } from '../../../domain/log/logEntry';
import { useAppStores } from '../../../hooks/useAppStores';

interface PhotoPageProps {
  photo: Photo;
  isCurrent: boolean;
  zoomStyle: AnimatedStyle<ViewStyle>;
}

export const PhotoPage = observer(function PhotoPage({
  photo,
  isCurrent,
  zoomStyle,
}: PhotoPageProps): ReactElement | null {
  const { photoFiles } = useAppStores();
  const status = photoFiles.getStatus(photo);
  if (status === 'present') {
    return (
      <Animated.View style={[layoutStyles.fill, zoomStyle]}>
        <Image
          accessible
          accessibilityLabel="Photo of the batch"
          accessibilityIgnoresInvertColors
          source={{ uri: photoFiles.getUri(photo) }}
          resizeMode="contain"
          // Android would otherwise downsample to the view, which blurs a zoom.
          resizeMethod="scale"
          style={layoutStyles.fill}
        />
      </Animated.View>
    );
  }
  if (status === 'checking' || !isCurrent) {
    return null;
  }
  if (status === 'downloading') {
    return <LoadingIndicator label="Downloading the photo" />;
  }
  return (
    <ScrollContent>
      <EmptyListMessage {...MISSING_PHOTO_TEXT[status]}>
        <ActionButton
          label="Try again"
          emphasis="tonal"
          onPress={() => void photoFiles.requestFile(photo)}
        />
      </EmptyListMessage>
    </ScrollContent>
  );
});
