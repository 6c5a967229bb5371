import { navigationRef } from './navigationRef.js';
import { STACK_SCREENS } from './stackScreens.js';

const SIGN_IN_SCREEN = 'SignIn';

function getRoutes() {
  return navigationRef.getRootState()?.routes ?? [];
}

function isSignInOpen() {
  return getRoutes().some((route) => route.name === SIGN_IN_SCREEN);
}

/** Opens Sign-in and resolves when it has closed, whether by success, a button or a gesture. */
function showSignIn() {
  navigationRef.navigate(SIGN_IN_SCREEN);
  return new Promise((resolve) => {
    const unsubscribe = navigationRef.addListener('state', () => {
      if (!isSignInOpen()) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** Returns the route keys of the screens above the tabs. */
function getScreenKeys() {
  return getRoutes()
    .slice(1)
    .map((route) => route.key);
}

function isAccountScreenFocused() {
  const focusedName = getRoutes().at(-1)?.name;
  return STACK_SCREENS.some(({ name, requiresAccount }) => requiresAccount && name === focusedName);
}

function closeAccountScreen() {
  if (isAccountScreenFocused()) {
    navigationRef.goBack();
  }
}

export const signInNavigator = {
  showSignIn,
  getScreenKeys,
  isAccountScreenFocused,
  closeAccountScreen,
};
