import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { DialogHost } from '../components/overlays/DialogHost';
import { accountRoutes } from './routes/accountRoutes';
import { fileRoutes } from './routes/fileRoutes';
import { harvestRoutes } from './routes/harvestRoutes';
import { importRoutes } from './routes/importRoutes';
import { processRecordRoutes } from './routes/processRecordRoutes';
import { projectRoutes } from './routes/projectRoutes';
import { recipeRoutes } from './routes/recipeRoutes';
import { reminderRoutes } from './routes/reminderRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { taskRoutes } from './routes/taskRoutes';

export const MainStack = createNativeStackNavigator({
  initialRouteName: 'ProjectList',
  screenOptions: {
    headerShown: false,
    // The full-screen back swipe of iOS 26 would compete with chart inspection.
    fullScreenGestureEnabled: false,
  },
  screenLayout: ({ children }): ReactElement => (
    <DialogHost>{children}</DialogHost>
  ),
  screens: {
    ...projectRoutes,
    ...harvestRoutes,
    ...recipeRoutes,
    ...fileRoutes,
    ...importRoutes,
    ...accountRoutes,
    ...reminderRoutes,
    ...taskRoutes,
    ...processRecordRoutes,
    ...settingsRoutes,
  },
});

type MainStackType = typeof MainStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends MainStackType {}
}
