import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOTTOM_BAR_HEIGHT, BOTTOM_BAR_MARGIN, BOTTOM_BAR_OVERHANG } from '../constants/layout.js';

/** Returns the height covered by the home indicator and, on a tab screen, the floating bar. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return isTabScreen
    ? Math.max(bottom, BOTTOM_BAR_MARGIN) + BOTTOM_BAR_HEIGHT + BOTTOM_BAR_OVERHANG
    : bottom;
}
