import { TransitionPresets } from '@react-navigation/stack';
import ChangeEmailScreen from './ChangeEmailScreen.js';
import ChangePasswordScreen from './ChangePasswordScreen.js';
import ConfirmEmailScreen from './ConfirmEmailScreen.js';
import HomeLocationScreen from './HomeLocationScreen.js';
import NewPasswordScreen from './NewPasswordScreen.js';
import PasskeysScreen from './PasskeysScreen.js';
import ResetPasswordScreen from './ResetPasswordScreen.js';
import SignInScreen from './SignInScreen.js';

export const accountScreens = [
  { name: 'SignIn', component: SignInScreen, options: TransitionPresets.ModalSlideFromBottomIOS },
  { name: 'ResetPassword', component: ResetPasswordScreen },
  { name: 'NewPassword', component: NewPasswordScreen },
  { name: 'HomeLocation', component: HomeLocationScreen },
  { name: 'ChangeEmail', component: ChangeEmailScreen, requiresAccount: true },
  { name: 'ConfirmEmail', component: ConfirmEmailScreen, requiresAccount: true },
  { name: 'ChangePassword', component: ChangePasswordScreen, requiresAccount: true },
  { name: 'Passkeys', component: PasskeysScreen, requiresAccount: true },
];
