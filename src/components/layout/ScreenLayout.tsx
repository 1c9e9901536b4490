import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStores } from '../../hooks/useAppStores';
import { spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { Snackbar } from '../overlays/Snackbar';
import { DoubleTapGuard } from './DoubleTapGuard';
import { layoutStyles } from './layoutStyles';

interface ScreenLayoutProps {
  header?: ReactNode;
  /** The main actions or the tab bar, fixed within reach of the thumb. */
  footer?: ReactNode;
  /** Usually one `ScrollContent` or `FlatList`. */
  children: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const { Gradient } = useAppStores().services.views;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        layoutStyles.fill,
        { backgroundColor: palette.screenGradient[1] },
      ]}
    >
      <Gradient
        colors={palette.screenGradient}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          layoutStyles.fill,
          layoutStyles.centeredColumn,
          { marginTop: insets.top, marginBottom: footer ? 0 : insets.bottom },
        ]}
      >
        {header}
        {children}
        <Snackbar edge="bottom" />
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: Math.max(insets.bottom, spacingScale.sm),
              backgroundColor: palette.cardSurface,
              borderColor: palette.cardBorder,
            },
          ]}
        >
          <View style={[layoutStyles.centeredColumn, styles.footerContent]}>
            {footer}
          </View>
          <DoubleTapGuard />
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacingScale.sm, borderTopWidth: 1 },
  footerContent: { gap: spacingScale.sm, paddingHorizontal: spacingScale.lg },
});
