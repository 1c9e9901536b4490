import {
  createStaticNavigation,
  DefaultTheme,
  type Theme,
} from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { usePalette } from '../theme/ThemeContext';
import { MainStack } from './MainStack';
import { useDeepLinks } from './useDeepLinks';

const StaticNavigation = createStaticNavigation(MainStack);

export function MainNavigation(): ReactElement {
  const palette = usePalette();
  const { navigationContainerRef, onReady } = useDeepLinks();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: { ...DefaultTheme.colors, background: palette.screenGradient[0] },
    }),
    [palette],
  );
  return (
    <StaticNavigation
      ref={navigationContainerRef}
      onReady={onReady}
      theme={theme}
      documentTitle={{ enabled: false }}
    />
  );
}
