import { useSelector } from 'react-redux';
import { selectCurrentUser } from '../store/sessionSlice.js';

/** Returns the signed-in user's profile, or null for a guest. */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}
