import { useState } from 'react';
import { useTheme } from '../../context/ThemeContext.js';
import ActionSheet from '../ui/ActionSheet.js';
import IconButton from '../ui/IconButton.js';
import { useOpenFindForm } from './useOpenFindForm.js';

/**
 * The options button of a History row: what the viewer may do to `event`, then `otherActions`.
 * It draws nothing when there is no action.
 */
const EntryMenu = ({ set, event, title, otherActions = [] }) => {
  const { tw } = useTheme();
  const openForm = useOpenFindForm(set);
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    event.canEdit &&
      event.entryType === 'find' && {
        label: 'Edit find',
        icon: 'create-outline',
        onPress: () => openForm('edit'),
      },
    ...otherActions,
  ].filter(Boolean);

  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for the entry: ${title}`}
        color="secondary"
        iconSize={18}
        onPress={() => setIsOpen(true)}
        style={tw`-mx-2.5 -mt-2.5`}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={actions}
      />
    </>
  );
};

export default EntryMenu;
