import { TransitionPresets } from '@react-navigation/stack';
import HomeLocationScreen from './HomeLocationScreen.js';
import PasskeysScreen from './PasskeysScreen.js';
import ResetPasswordScreen from './ResetPasswordScreen.js';
import SignInScreen from './SignInScreen.js';

export const accountScreens = [
  { name: 'SignIn', component: SignInScreen, options: TransitionPresets.ModalSlideFromBottomIOS },
  { name: 'ResetPassword', component: ResetPasswordScreen },
  { name: 'HomeLocation', component: HomeLocationScreen },
  { name: 'Passkeys', component: PasskeysScreen },
];
