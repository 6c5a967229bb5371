import { useErrorToast } from '../../context/ToastContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { openConversation } from '../../service/conversations.js';
import { useOpenThread } from './useOpenThread.js';

/** Returns `startConversation(userId)`, which signs a guest in and then opens the Thread. */
export function useStartConversation() {
  const openThread = useOpenThread();
  const runSignedIn = useSignInGate();
  const showErrorToast = useErrorToast();

  return (userId) =>
    runSignedIn(async () => {
      try {
        openThread(await openConversation(userId));
      } catch (error) {
        showErrorToast(error);
      }
    });
}
