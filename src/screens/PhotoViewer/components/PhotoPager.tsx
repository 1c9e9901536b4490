import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import type { Photo } from '../../../domain/log/logEntry';
import { usePageSwipe } from '../hooks/usePageSwipe';
import { type Size, usePhotoZoom } from '../hooks/usePhotoZoom';
import { PhotoPage } from './PhotoPage';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Renders only the current photo and the two beside it. */
export function PhotoPager({
  photos,
  index,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const zoom = usePhotoZoom(size, photos[index]?.id);
  const swipe = usePageSwipe({
    index,
    pageCount: photos.length,
    pageWidth: size.width,
    zoomScale: zoom.scale,
    onIndexChange,
  });
  const gesture = useSimultaneousGestures(swipe.gesture, zoom.gesture);

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[layoutStyles.fill, swipe.style]}>
          {[index - 1, index, index + 1].map((pageIndex) => {
            const photo = photos[pageIndex];
            return (
              photo && (
                <View
                  key={photo.id}
                  aria-hidden={pageIndex !== index}
                  style={[styles.page, { left: pageIndex * size.width }]}
                >
                  <PhotoPage
                    photo={photo}
                    isCurrent={pageIndex === index}
                    zoomStyle={zoom.style}
                  />
                </View>
              )
            );
          })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
  },
});
