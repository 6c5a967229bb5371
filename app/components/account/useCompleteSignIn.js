import { useDispatch } from 'react-redux';
import { setSession } from '../../store/sessionSlice.js';
import { signInNavigator } from './signInNavigator.js';

/** Returns `completeSignIn({token, user})`. Closing Sign-in resumes the action that opened it. */
export function useCompleteSignIn() {
  const dispatch = useDispatch();
  return (session) => {
    // A response can arrive after the user has cancelled.
    if (signInNavigator.isSignInOpen()) {
      dispatch(setSession(session));
      signInNavigator.closeSignIn();
    }
  };
}
