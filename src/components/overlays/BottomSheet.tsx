import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../../hooks/layout/useBottomPadding';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { IconButton } from '../controls/IconButton';
import { Typography } from '../display/Typography';
import { FormScrollView } from '../layout/FormScrollView';
import { layoutStyles } from '../layout/layoutStyles';
import { WrappingRow } from '../layout/WrappingRow';
import { Backdrop } from './Backdrop';

const CLOSE_DRAG_DISTANCE = 80;
const ENTER_ANIMATION = SlideInDown.duration(220);

export interface BottomSheetProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({
  title,
  subtitle,
  headerAction,
  footer,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding(spacingScale.sm);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: spacingScale.sm,
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > CLOSE_DRAG_DISTANCE) {
        onClose();
      }
    },
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Backdrop onPress={onClose} />
      <Animated.View
        entering={ENTER_ANIMATION}
        style={[
          layoutStyles.centeredColumn,
          layoutStyles.shrink,
          { marginTop: insets.top },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              backgroundColor: palette.cardSurface,
              paddingBottom: bottomPadding,
            },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View>
              <View
                style={[styles.handle, { backgroundColor: palette.cardBorder }]}
              />
              <View style={styles.header}>
                <WrappingRow isJustified style={layoutStyles.fill}>
                  <View style={styles.titles}>
                    <Typography
                      role="heading"
                      variant="heading"
                      numberOfLines={2}
                    >
                      {title}
                    </Typography>
                    {subtitle ? (
                      <Typography
                        variant="caption"
                        color="mutedText"
                        numberOfLines={1}
                      >
                        {subtitle}
                      </Typography>
                    ) : null}
                  </View>
                  {headerAction}
                </WrappingRow>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <FormScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </FormScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radiusScale.sheet,
    borderTopRightRadius: radiusScale.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: spacingScale.sm,
    borderRadius: radiusScale.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacingScale.lg,
    paddingRight: spacingScale.xs,
    paddingVertical: spacingScale.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  content: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.xs,
  },
  footer: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.sm,
  },
});
