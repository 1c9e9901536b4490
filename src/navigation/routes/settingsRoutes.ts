import { SettingsScreen } from '../../screens/Settings/SettingsScreen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen },
};
