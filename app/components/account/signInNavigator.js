import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../navigation/navigationRef.js';

const SIGN_IN_SCREEN = 'SignIn';
// Screens that have nothing to show to a guest.
const ACCOUNT_SCREENS = [
  'BlockedUsers',
  'Collection',
  'Favorites',
  'ModerationQueue',
  'Passkeys',
  'SavedSearches',
  'Thread',
];

function getRoutes() {
  return navigationRef.getRootState()?.routes ?? [];
}

function findSignInIndex() {
  return getRoutes().findIndex((route) => route.name === SIGN_IN_SCREEN);
}

function isSignInOpen() {
  return findSignInIndex() !== -1;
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

/** Closes Sign-in and any screen that was opened from it. */
function closeSignIn() {
  navigationRef.dispatch(StackActions.pop(getRoutes().length - findSignInIndex()));
}

/** Returns the route keys of the screens above the tabs. */
function getScreenKeys() {
  return getRoutes()
    .slice(1)
    .map((route) => route.key);
}

function isAccountScreenFocused() {
  return ACCOUNT_SCREENS.includes(getRoutes().at(-1)?.name);
}

function closeAccountScreen() {
  if (isAccountScreenFocused()) {
    navigationRef.goBack();
  }
}

export const signInNavigator = {
  isSignInOpen,
  showSignIn,
  closeSignIn,
  getScreenKeys,
  isAccountScreenFocused,
  closeAccountScreen,
};
