import { observer } from 'mobx-react-lite';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppStores } from '../hooks/useAppStores';
import { darkPalette, lightPalette } from '../theme/palettes';
import { PaletteContext, TextScaleContext } from '../theme/ThemeContext';
import { TEXT_SIZE_SCALES } from '../theme/typeScale';

export const ThemeProvider = observer(function ThemeProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { preferences, services } = useAppStores();
  const { appearance, textSize } = preferences.settings;
  const systemAppearance = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemAppearance : appearance) === 'dark';

  useEffect(() => {
    services.lifecycle.setAppearance(appearance);
  }, [services, appearance]);

  return (
    <PaletteContext value={isDark ? darkPalette : lightPalette}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <TextScaleContext value={TEXT_SIZE_SCALES[textSize]}>
        {children}
      </TextScaleContext>
    </PaletteContext>
  );
});
