import { useErrorToast } from '../../context/ToastContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { openConversation } from '../../service/conversations.js';
import { useOpenThread } from './useOpenThread.js';

/**
 * Returns `startConversation(userId, set?)`, which signs a guest in and then opens the Thread. The
 * first message carries the card of `set`.
 */
export function useStartConversation() {
  const openThread = useOpenThread();
  const runSignedIn = useSignInGate();
  const showErrorToast = useErrorToast();

  return (userId, set) =>
    runSignedIn(async () => {
      try {
        openThread(await openConversation(userId), set);
      } catch (error) {
        showErrorToast(error);
      }
    });
}
