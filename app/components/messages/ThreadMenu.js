import { useState } from 'react';
import ReportMenu from '../moderation/ReportMenu.js';
import IconButton from '../ui/IconButton.js';
import { useBlocking } from './useBlocking.js';

const ThreadMenu = ({ conversation }) => {
  const { otherUser, isOtherUserBlocked } = conversation;
  const { blockUser, unblockUser } = useBlocking(otherUser);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const blockAction = isOtherUserBlocked
    ? { label: 'Unblock user', icon: 'lock-open-outline', onPress: unblockUser }
    : { label: 'Block user', icon: 'ban-outline', isDestructive: true, onPress: blockUser };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Conversation options"
        onPress={() => setIsMenuOpen(true)}
      />
      <ReportMenu
        title={otherUser.username}
        targetType="user"
        targetId={otherUser.id}
        otherActions={[blockAction]}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
};

export default ThreadMenu;
