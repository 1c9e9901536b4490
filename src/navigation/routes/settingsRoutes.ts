import { HelpScreen } from '../../screens/Help/HelpScreen';
import { PrivacyScreen } from '../../screens/Privacy/PrivacyScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen },
  Help: { screen: HelpScreen },
  Privacy: { screen: PrivacyScreen },
};
