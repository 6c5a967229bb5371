import { useToast } from '../../context/ToastContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { getErrorMessage } from '../../service/apiClient.js';
import { openConversation } from '../../service/conversations.js';
import { useOpenThread } from './useOpenThread.js';

/** Returns `startConversation(userId)`, which signs a guest in and then opens the Thread. */
export function useStartConversation() {
  const openThread = useOpenThread();
  const runSignedIn = useSignInGate();
  const showToast = useToast();

  return (userId) =>
    runSignedIn(async () => {
      try {
        openThread(await openConversation(userId));
      } catch (error) {
        showToast(getErrorMessage(error), { tone: 'danger' });
      }
    });
}
