import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 10;
const MAX_OVERSCROLL_PAGES = 0.15;
/** A release counts as if the finger had kept its velocity for this long. */
const MOMENTUM_SECONDS = 0.25;

interface PageSwipeOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  /** Above 1, dragging moves the photo and not the page. */
  zoomScale: SharedValue<number>;
  onIndexChange: (index: number) => void;
}

interface PageSwipe {
  gesture: PanGesture;
  /** For the view that holds the pages side by side. */
  style: AnimatedStyle<ViewStyle>;
}

export function usePageSwipe({
  index,
  pageCount,
  pageWidth,
  zoomScale,
  onIndexChange,
}: PageSwipeOptions): PageSwipe {
  const lastIndex = pageCount - 1;
  const fractionalIndex = useSharedValue(index);
  useEffect(() => {
    fractionalIndex.set(withTiming(index));
  }, [fractionalIndex, index]);

  const gesture = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      if (zoomScale.get() === 1) {
        fractionalIndex.set(
          clamp(
            index - translationX / pageWidth,
            -MAX_OVERSCROLL_PAGES,
            lastIndex + MAX_OVERSCROLL_PAGES,
          ),
        );
      }
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const isSwipe = !canceled && zoomScale.get() === 1;
      const distance = isSwipe
        ? translationX + velocityX * MOMENTUM_SECONDS
        : 0;
      const indexDelta = clamp(Math.round(-distance / pageWidth), -1, 1);
      const nextIndex = clamp(index + indexDelta, 0, lastIndex);
      fractionalIndex.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    },
  });
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: -fractionalIndex.get() * pageWidth }],
  }));
  return { gesture, style };
}
