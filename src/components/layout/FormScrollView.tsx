import { type ReactElement, useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';
import { spacingScale } from '../../theme/metrics';

type FormScrollViewProps = Pick<
  ScrollViewProps,
  'alwaysBounceVertical' | 'contentContainerStyle' | 'children'
>;

/** Scrolls its focused input into view once the keyboard has reduced its height. */
export function FormScrollView(props: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const scrollOffset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const container = scrollViewRef.current?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (!container || !input) {
        return;
      }
      // The callback does not run for an input outside `container`.
      input.measureLayout(container, (_left, top, _width, height) => {
        // The margin leaves space for the field's error.
        const minOffset =
          top + height + spacingScale.xl - viewportHeight.current;
        if (minOffset > scrollOffset.current) {
          scrollViewRef.current?.scrollTo({ y: Math.min(minOffset, top) });
        }
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
