import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
