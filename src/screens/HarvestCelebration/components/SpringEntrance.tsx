import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

const SPRING_CONFIG = { duration: 700, dampingRatio: 0.55 };

interface SpringEntranceProps {
  delayMs: number;
  children: ReactNode;
}

/**
 * Scales and fades `children` in. With reduced motion, Reanimated skips both
 * the delay and the spring, so they appear at once.
 */
export function SpringEntrance({
  delayMs,
  children,
}: SpringEntranceProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withSpring(1, SPRING_CONFIG)));
  }, [delayMs, progress]);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: 0.5 + progress.get() / 2 }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
