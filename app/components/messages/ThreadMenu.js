import { useState } from 'react';
import ReportDialog from '../moderation/ReportDialog.js';
import ActionSheet from '../ui/ActionSheet.js';
import IconButton from '../ui/IconButton.js';
import { useBlocking } from './useBlocking.js';

const ThreadMenu = ({ conversation }) => {
  const { otherUser, isOtherUserBlocked } = conversation;
  const { blockUser, unblockUser } = useBlocking(otherUser);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReporting, setIsReporting] = useState(false);

  const actions = [
    { label: 'Report user', icon: 'flag-outline', onPress: () => setIsReporting(true) },
    isOtherUserBlocked
      ? { label: 'Unblock user', icon: 'lock-open-outline', onPress: unblockUser }
      : { label: 'Block user', icon: 'ban-outline', isDestructive: true, onPress: blockUser },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Conversation options"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        title={otherUser.username}
        actions={actions}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
      <ReportDialog
        targetType="user"
        targetId={otherUser.id}
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
};

export default ThreadMenu;
