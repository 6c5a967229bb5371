import { useState } from 'react';
import ActionSheet from '../ui/ActionSheet.js';
import IconButton from '../ui/IconButton.js';
import { usePersonActions } from './usePersonActions.js';

/** A menu button to place beside `user`'s name. It renders nothing when it has no actions. */
const PersonMenu = ({ user, otherActions = [], style }) => {
  const [isOpen, setIsOpen] = useState(false);
  const actions = [...otherActions, ...usePersonActions(user)];

  if (!user || actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${user.username}`}
        color="secondary"
        iconSize={18}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <ActionSheet
        title={user.username}
        actions={actions}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default PersonMenu;
