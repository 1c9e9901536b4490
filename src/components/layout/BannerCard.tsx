import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppStores } from '../../hooks/useAppStores';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { bannerPalette } from '../../theme/palettes';
import { PaletteContext, usePalette } from '../../theme/ThemeContext';

interface BannerCardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A screen's one gradient card. Its children receive the banner palette. */
export function BannerCard({ style, children }: BannerCardProps): ReactElement {
  const { Gradient } = useAppStores().services.views;
  const { bannerGradient } = usePalette();
  return (
    <View
      style={[styles.banner, { backgroundColor: bannerGradient[0] }, style]}
    >
      <Gradient colors={bannerGradient} style={StyleSheet.absoluteFill} />
      <PaletteContext value={bannerPalette}>{children}</PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacingScale.sm,
    padding: spacingScale.lg,
    borderRadius: radiusScale.card,
    overflow: 'hidden',
  },
});
