import { ReminderHourScreen } from '../../screens/ReminderHour/ReminderHourScreen';
import { SHEET_OPTIONS } from '../screenOptions';

export const reminderRoutes = {
  ReminderHour: { screen: ReminderHourScreen, options: SHEET_OPTIONS },
};
