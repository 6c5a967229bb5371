import { createContext, useContext, useSyncExternalStore } from 'react';

export const DraftQueueContext = createContext(null);

export function useDraftQueue() {
  return useContext(DraftQueueContext);
}

/** Returns the signed-in user's drafts as `{draft, status, message?}`, oldest first. */
export function useQueueItems() {
  const queue = useDraftQueue();
  return useSyncExternalStore(queue.subscribe, queue.getSnapshot);
}
