import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { saveBlock } from '../../service/blocks.js';

/** Returns a mutation whose `mutate(isBlocked)` blocks or unblocks `user`. */
export function useBlockMutation(user) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return useMutation({
    mutationFn: (isBlocked) => saveBlock(queryClient, { userId: user.id, isBlocked }),
    onSuccess: (_result, isBlocked) =>
      showToast(`${user.username} is ${isBlocked ? 'blocked' : 'unblocked'}.`),
    onError: showErrorToast,
  });
}
