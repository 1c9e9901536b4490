import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../../hooks/layout/useBottomPadding';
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
  const bottomPadding = useBottomPadding(footer ? spacingScale.sm : 0);
  return (
    <View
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
          { marginTop: insets.top, marginBottom: footer ? 0 : bottomPadding },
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
              paddingBottom: bottomPadding,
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
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacingScale.sm, borderTopWidth: 1 },
  footerContent: { gap: spacingScale.sm, paddingHorizontal: spacingScale.lg },
});
