import { useState } from 'react';
import { useTheme } from '../../context/ThemeContext.js';
import ActionSheet from '../ui/ActionSheet.js';
import IconButton from '../ui/IconButton.js';
import { createDeleteFindAction, createEntryAction } from './ownerActions.js';
import { useOpenFindForm } from './useOpenFindForm.js';
import { useOwnerActions } from './useOwnerActions.js';

/** A purchase that is still in the collection opens with its price and private details. */
function getDraftType({ collectionItem }, { id, entryType }) {
  if (entryType === 'find') {
    return 'edit';
  }
  return collectionItem?.eventId === id ? 'acquisition' : 'entry';
}

/**
 * The options button of a History row: what the viewer may do to `event`, then `otherActions`.
 * It draws nothing when there is no action.
 */
const EntryMenu = ({ set, event, title, otherActions = [] }) => {
  const { tw } = useTheme();
  const openForm = useOpenFindForm(set);
  const [isOpen, setIsOpen] = useState(false);
  const { createMenuItem } = useOwnerActions();
  const draftType = getDraftType(set, event);
  // Of several merged finds by one person, the form edits only `ownFind`.
  const canEdit = event.canEdit && (draftType !== 'edit' || set.ownFind?.eventId === event.id);

  const createDeleteAction = () =>
    event.entryType === 'find'
      ? createDeleteFindAction(set.ownFind)
      : createEntryAction(event.entryType, event.id);

  const actions = [
    canEdit && {
      label: `Edit ${event.entryType}`,
      icon: 'create-outline',
      onPress: () => openForm(draftType, draftType === 'entry' && { event }),
    },
    event.canDelete && createMenuItem(createDeleteAction(), set.id),
    event.canReject && createMenuItem(createEntryAction('claim', event.id), set.id),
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
