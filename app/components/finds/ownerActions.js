import { recordSale, removeFromCollection } from '../../service/collection.js';
import { getToday } from '../../service/drafts/draft.js';
import { deleteEntry, deleteFind } from '../../service/finds.js';
import { formatCount } from '../../utils/plural.js';

// The writes that need a connection. Each `sendRequest` takes the set's id. `isDraftObsolete` picks
// the set's waiting drafts that would undo the action, or fail.

const isAcquisition = (draft) => draft.type === 'acquisition';

export const SELL_ACTION = {
  label: 'I sold it',
  icon: 'cash-outline',
  prompt: {
    tone: 'accent',
    title: 'Mark this set as sold?',
    message:
      'It leaves your collection, and its history shows that you sold it today. You can undo ' +
      "this on the set's page.",
    confirmLabel: 'Mark as sold',
  },
  sendRequest: (setId) => recordSale(setId, getToday()),
  isDraftObsolete: (draft) => isAcquisition(draft) && !draft.original,
  successMessage: 'Marked as sold.',
};

export const REMOVE_ACTION = {
  label: 'Remove from collection',
  icon: 'remove-circle-outline',
  isDestructive: true,
  prompt: {
    title: 'Remove from your collection?',
    message:
      'The price you paid and your private details are deleted, along with anything you entered ' +
      'under Add to collection.',
    confirmLabel: 'Remove',
  },
  sendRequest: removeFromCollection,
  isDraftObsolete: isAcquisition,
  successMessage: 'Removed from your collection.',
};

const ENTRY_ACTIONS = {
  sighting: {
    label: 'Delete sighting',
    icon: 'trash-outline',
    isDestructive: true,
    prompt: {
      title: 'Delete this sighting?',
      message: 'It leaves the history, and its notes and photos are deleted for good.',
      confirmLabel: 'Delete',
    },
    successMessage: 'Sighting deleted.',
  },
  purchase: {
    label: 'Delete purchase',
    icon: 'trash-outline',
    isDestructive: true,
    prompt: {
      title: 'Delete this purchase?',
      message: 'Its price, notes, photos and private details are deleted for good, with any sale.',
      confirmLabel: 'Delete',
    },
    successMessage: 'Purchase deleted.',
  },
  sale: {
    label: 'Undo "I sold it"',
    icon: 'arrow-undo-outline',
    successMessage: "It's back in your collection.",
  },
  claim: {
    label: "That didn't happen",
    icon: 'close-circle-outline',
    isDestructive: true,
    prompt: {
      title: 'Reject this claim?',
      message: 'It leaves the history and no longer ends your find. Its author keeps their record.',
      confirmLabel: 'Reject',
    },
    successMessage: 'Claim rejected.',
  },
};

/** `type` is the `entryType` of the viewer's own entry, or 'claim' for a stranger's on their find. */
export function createEntryAction(type, eventId) {
  return {
    ...ENTRY_ACTIONS[type],
    sendRequest: () => deleteEntry(eventId),
    isDraftObsolete: (draft) =>
      draft.entry?.id === eventId || (type === 'purchase' && isAcquisition(draft)),
  };
}

/** Says what goes and what stays. `deletion` is the server's `ownFind.deletion`. */
export function describeDeletion({ keepsSet, hasPurchase, otherEntryCount, commentCount }) {
  const others = [
    otherEntryCount > 0 &&
      `${otherEntryCount} other History ${otherEntryCount > 1 ? 'entries' : 'entry'}`,
    commentCount > 0 && formatCount(commentCount, 'comment'),
  ].filter(Boolean);
  const withOthers = others.length > 0 ? `, with ${others.join(' and ')}` : '';
  return [
    'Your photos, notes and place are deleted for good, and any point it earned is taken back.',
    hasPurchase && 'It leaves your collection, with its price and private details.',
    keepsSet ? `The set's page stays${withOthers}.` : `The set's page goes too${withOthers}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function createDeleteFindAction({ deletion }) {
  return {
    label: 'Delete find',
    icon: 'trash-outline',
    isDestructive: true,
    prompt: {
      title: 'Delete this find?',
      message: describeDeletion(deletion),
      confirmLabel: 'Delete',
    },
    sendRequest: deleteFind,
    isDraftObsolete: (draft) => draft.type === 'edit',
    successMessage: 'Find deleted.',
    closesSet: true,
  };
}
