import { Appearance, Linking } from 'react-native';
import { hide } from 'react-native-bootsplash';
import type { AppLifecycle } from '../../services/AppLifecycle';
import NativeTimeZoneCache from '../../specs/NativeTimeZoneCache';
import { subscribeToForeground } from './subscribeToForeground';

export const nativeLifecycle: AppLifecycle = {
  subscribeToForeground: (listener) =>
    subscribeToForeground(() => {
      NativeTimeZoneCache.resetCache();
      listener();
    }),
  hideSplash: () => void hide({ fade: true }),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
  openSystemSettings: () => Linking.openSettings(),
};
