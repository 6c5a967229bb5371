import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { fetchSet } from '../../service/sets.js';

/** Returns `openForm(type, params)`, which opens Log Find for a draft of that type about `set`. */
export function useOpenFindForm(set) {
  const navigation = useNavigation();
  const runSignedIn = useSignInGate();
  const user = useCurrentUser();

  return (type, params) =>
    runSignedIn(async () => {
      // A guest's copy of the set lacks the collection item that their account may have.
      const currentSet = user ? set : await fetchSet(set.id).catch(() => set);
      navigation.navigate('LogFind', { type, set: currentSet, ...params });
    });
}
