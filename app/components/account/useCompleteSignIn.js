import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { setSession } from '../../store/sessionSlice.js';

/** Returns `completeSignIn({token, user})`. Closing Sign-in resumes the action that opened it. */
export function useCompleteSignIn() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return (session, { shouldReviewPasskeys = false } = {}) => {
    const { routes } = navigation.getState();
    const signInIndex = routes.findIndex((route) => route.name === 'SignIn');
    // A response can arrive after the user has cancelled.
    if (signInIndex === -1) {
      return;
    }
    dispatch(setSession(session));
    if (shouldReviewPasskeys) {
      // The review replaces Sign-in's form, so that the interrupted action waits for it.
      navigation.popTo('SignIn', { shouldReviewPasskeys });
    } else {
      navigation.pop(routes.length - signInIndex);
    }
  };
}
