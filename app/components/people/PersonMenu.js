import { useState } from 'react';
import { formatUsername } from '../../utils/username.js';
import ActionSheet from '../ui/ActionSheet.js';
import IconButton from '../ui/IconButton.js';
import { usePersonActions } from './usePersonActions.js';

/** A menu button to place beside `user`'s name. It renders nothing when it has no actions. */
const PersonMenu = ({ user, otherActions = [], style }) => {
  const [isOpen, setIsOpen] = useState(false);
  const actions = [...otherActions, ...usePersonActions(user)];

  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${formatUsername(user)}`}
        color="secondary"
        iconSize={18}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <ActionSheet
        title={formatUsername(user)}
        actions={actions}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default PersonMenu;
