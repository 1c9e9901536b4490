import { RoundScreen } from '../../screens/Round/RoundScreen';
import { RoundSetupScreen } from '../../screens/RoundSetup/RoundSetupScreen';
import { TodayScreen } from '../../screens/Today/TodayScreen';
import { FORM_OPTIONS, SHEET_OPTIONS, TAB_OPTIONS } from '../screenOptions';

export const taskRoutes = {
  Today: { screen: TodayScreen, options: TAB_OPTIONS },
  RoundSetup: { screen: RoundSetupScreen, options: FORM_OPTIONS },
  Round: { screen: RoundScreen, options: SHEET_OPTIONS },
};
