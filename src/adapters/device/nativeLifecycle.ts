import { Linking } from 'react-native';
import { hide } from 'react-native-bootsplash';
import type { AppLifecycle } from '../../services/AppLifecycle';
import { subscribeToForeground } from './subscribeToForeground';

export const nativeLifecycle: AppLifecycle = {
  subscribeToForeground,
  hideSplash: () => void hide({ fade: true }),
  openSystemSettings: () => Linking.openSettings(),
};
