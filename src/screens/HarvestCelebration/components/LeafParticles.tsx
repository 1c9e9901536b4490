import { range } from 'd3-array';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../components/display/Icon';

const ANIMATION_DURATION_MS = 2600;
const LAUNCH_DELAY_MS = 250;
const LAUNCH_INTERVAL_MS = 22;
const FALL_DISTANCE = 260;
const COPIES_PER_SPRITE = 7;
/** Successive multiples of the golden angle spread evenly around a circle. */
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

const SPRITES = [
  { icon: 'leaf', color: 'cold' },
  { icon: 'leaf-maple', color: 'hot' },
  { icon: 'flower', color: 'vermi' },
  { icon: 'sprout', color: 'statusOk' },
  { icon: 'barley', color: 'johnsonSu' },
  { icon: 'flower-tulip', color: 'bokashi' },
] as const;

const PARTICLES = range(COPIES_PER_SPRITE)
  .flatMap(() => SPRITES)
  .map((sprite, index) => {
    const angleRad = index * GOLDEN_ANGLE_RAD;
    const distance = 130 + (index % 4) * 30;
    return {
      ...sprite,
      size: 16 + (index % 5) * 3,
      delayMs: LAUNCH_DELAY_MS + index * LAUNCH_INTERVAL_MS,
      offsetX: Math.cos(angleRad) * distance,
      offsetY: (Math.sin(angleRad) - 0.8) * distance * 0.8,
      rotationDeg: (index % 2 === 0 ? 1 : -1) * (180 + index * 8),
    };
  });

function Particle({
  icon,
  color,
  size,
  delayMs,
  offsetX,
  offsetY,
  rotationDeg,
}: (typeof PARTICLES)[number]): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(
        delayMs,
        withTiming(1, {
          duration: ANIMATION_DURATION_MS,
          easing: Easing.linear,
        }),
      ),
    );
  }, [delayMs, progress]);

  const style = useAnimatedStyle(() => {
    const time = progress.get();
    // The outward motion decelerates while the fall accelerates.
    const spread = 1 - (1 - time) ** 4;
    return {
      opacity: interpolate(time, [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: offsetX * spread },
        { translateY: offsetY * spread + FALL_DISTANCE * time ** 2 },
        { rotate: `${rotationDeg * time}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.particle, style]}>
      <Icon name={icon} color={color} size={size} />
    </Animated.View>
  );
}

/** Leaves and flowers that are emitted once from the centre of the parent. */
export function LeafParticles(): ReactElement {
  return (
    <View
      testID="leaf-particles"
      style={[StyleSheet.absoluteFill, styles.emitter]}
    >
      {PARTICLES.map((particle, index) => (
        <Particle key={index} {...particle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  emitter: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute' },
});
