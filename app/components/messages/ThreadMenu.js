import { useState } from 'react';
import ReportMenu from '../moderation/ReportMenu.js';
import { usePersonActions } from '../people/usePersonActions.js';
import IconButton from '../ui/IconButton.js';

const ThreadMenu = ({ otherUser }) => {
  const personActions = usePersonActions(otherUser);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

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
        otherActions={personActions}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
};

export default ThreadMenu;
