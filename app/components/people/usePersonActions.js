import { useQuery } from '@tanstack/react-query';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { BLOCKED_USER_IDS_QUERY } from '../../service/blocks.js';
import { useBlockMutation } from './useBlockMutation.js';

/** Returns the `ActionSheet` actions for `user`. There are none for the viewer or a null user. */
export function usePersonActions(user) {
  const confirm = useConfirm();
  const runSignedIn = useSignInGate();
  const currentUser = useCurrentUser();
  const { mutate: setIsBlocked } = useBlockMutation(user);
  const isOtherUser = Boolean(user) && user.id !== currentUser?.id;
  const { data: blockedUserIds } = useQuery({
    ...BLOCKED_USER_IDS_QUERY,
    enabled: isOtherUser && currentUser !== null,
  });

  const blockUser = async () => {
    const isConfirmed = await confirm({
      icon: 'ban-outline',
      title: `Block ${user.username}?`,
      message:
        "You won't see their comments, sightings or finds, and you won't be able to message each " +
        'other. You can unblock them from your Profile.',
      confirmLabel: 'Block',
    });
    if (isConfirmed) {
      setIsBlocked(true);
    }
  };

  if (!isOtherUser) {
    return [];
  }
  if (blockedUserIds?.includes(user.id)) {
    const label = `Unblock ${user.username}`;
    return [{ label, icon: 'lock-open-outline', onPress: () => setIsBlocked(false) }];
  }
  return [
    {
      label: `Block ${user.username}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => runSignedIn(blockUser),
    },
  ];
}
