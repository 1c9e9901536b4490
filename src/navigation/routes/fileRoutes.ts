import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { ExportScreen } from '../../screens/Export/ExportScreen';
import { PhotoViewerScreen } from '../../screens/PhotoViewer/PhotoViewerScreen';
import { RestoreScreen } from '../../screens/Restore/RestoreScreen';

const PHOTO_VIEWER_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: 200,
  // The iOS back gesture would compete with the swipe to the previous photo.
  gestureEnabled: false,
};

export const fileRoutes = {
  PhotoViewer: { screen: PhotoViewerScreen, options: PHOTO_VIEWER_OPTIONS },
  Export: { screen: ExportScreen },
  Restore: { screen: RestoreScreen },
};
