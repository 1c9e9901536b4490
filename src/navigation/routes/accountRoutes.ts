import { SignInScreen } from '../../screens/SignIn/SignInScreen';
import { FORM_OPTIONS } from '../screenOptions';

export const accountRoutes = {
  SignIn: { screen: SignInScreen, options: FORM_OPTIONS },
};
