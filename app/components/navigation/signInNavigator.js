import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../../service/navigationRef.js';

const SIGN_IN_SCREEN = 'SignIn';

function getRoutes() {
  return navigationRef.getRootState()?.routes ?? [];
}

function findSignInIndex() {
  return getRoutes().findIndex((route) => route.name === SIGN_IN_SCREEN);
}

export function isSignInOpen() {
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
export function closeSignIn() {
  navigationRef.dispatch(StackActions.pop(getRoutes().length - findSignInIndex()));
}

/** The review replaces Sign-in's form, so that closing it resumes the action that opened Sign-in. */
export function showPasskeyReview() {
  navigationRef.dispatch(StackActions.popTo(SIGN_IN_SCREEN, { shouldReviewPasskeys: true }));
}

/** Returns the route keys of the screens above the tabs. */
function getScreenKeys() {
  return getRoutes()
    .slice(1)
    .map((route) => route.key);
}

/** `accountScreenNames` are the screens that have nothing to show to a guest. */
export function createSignInNavigator(accountScreenNames) {
  function isAccountScreenFocused() {
    return accountScreenNames.includes(getRoutes().at(-1)?.name);
  }

  function closeAccountScreen() {
    if (isAccountScreenFocused()) {
      navigationRef.goBack();
    }
  }

  return { showSignIn, getScreenKeys, isAccountScreenFocused, closeAccountScreen };
}
