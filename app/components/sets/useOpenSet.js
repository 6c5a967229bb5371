import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens Set Detail, which renders `set` while its details load. */
export function useOpenSet(set) {
  const navigation = useNavigation();
  return () => {
    // The second tap of a double tap arrives after this screen has lost focus.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push('SetDetail', { setId: set.id, set }));
    }
  };
}
