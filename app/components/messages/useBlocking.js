import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { deleteBlock, putBlock } from '../../service/conversations.js';
import { BLOCKED_USERS_KEY, CONVERSATIONS_KEY, INBOX_KEY } from './messageCache.js';

const AFFECTED_QUERY_KEYS = [BLOCKED_USERS_KEY, CONVERSATIONS_KEY, INBOX_KEY];

/** Returns the actions that block and unblock `user`. Blocking asks for confirmation. */
export function useBlocking(user) {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();

  const { mutate: setIsBlocked, isPending } = useMutation({
    mutationFn: (isBlocked) => (isBlocked ? putBlock(user.id) : deleteBlock(user.id)),
    onSuccess: () =>
      Promise.all(
        AFFECTED_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ),
    onError: showErrorToast,
  });

  const blockUser = async () => {
    const isConfirmed = await confirm({
      icon: 'ban-outline',
      title: `Block ${user.username}?`,
      message: "You won't be able to message each other until you unblock them.",
      confirmLabel: 'Block',
    });
    if (isConfirmed) {
      setIsBlocked(true);
    }
  };

  return { blockUser, unblockUser: () => setIsBlocked(false), isPending };
}
