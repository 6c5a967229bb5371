import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { recordSale, removeFromCollection } from '../../service/collection.js';
import { getToday } from '../../service/drafts/draft.js';
import { deleteFind } from '../../service/finds.js';
import { useDraftQueue } from './DraftQueueContext.js';
import { invalidateFinds } from './invalidateFinds.js';

// `obsoleteDraftTypes` are the waiting drafts of the set that would undo the action, or fail.
export const SELL_ACTION = {
  label: 'I sold it',
  icon: 'cash-outline',
  prompt: {
    tone: 'accent',
    title: 'Mark this set as sold?',
    message: 'It leaves your collection, and its history shows that you sold it today.',
    confirmLabel: 'Mark as sold',
  },
  sendRequest: (setId) => recordSale(setId, getToday()),
  obsoleteDraftTypes: ['acquisition'],
  successMessage: 'Marked as sold.',
};

export const REMOVE_ACTION = {
  label: 'Remove from collection',
  icon: 'remove-circle-outline',
  isDestructive: true,
  prompt: {
    title: 'Remove from your collection?',
    message:
      'The price you paid is deleted, along with anything you entered under Add to collection. ' +
      'The set stays in the catalog.',
    confirmLabel: 'Remove',
  },
  sendRequest: removeFromCollection,
  obsoleteDraftTypes: ['acquisition'],
  successMessage: 'Removed from your collection.',
};

export const DELETE_ACTION = {
  label: 'Delete find',
  icon: 'trash-outline',
  isDestructive: true,
  prompt: {
    title: 'Delete this find?',
    message: 'Its photos, notes and place are deleted for good, and its point is taken back.',
    confirmLabel: 'Delete',
  },
  sendRequest: deleteFind,
  obsoleteDraftTypes: ['edit'],
  successMessage: 'Find deleted.',
  closesScreen: true,
};

/** Returns `createMenuItem(action, setId)`, which builds an `ActionSheet` item, and `isPending`. */
export function useOwnerActions() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const queue = useDraftQueue();

  const mutation = useMutation({
    mutationFn: ({ action, setId }) => action.sendRequest(setId),
    onSuccess: async (_data, { action, setId }) => {
      showToast(action.successMessage);
      if (action.closesScreen && navigation.isFocused()) {
        navigation.goBack();
      }
      invalidateFinds(queryClient);
      await queue.deleteDrafts(
        ({ type, set, isDiscarded }) =>
          !isDiscarded && set?.id === setId && action.obsoleteDraftTypes.includes(type),
      );
    },
    onError: showErrorToast,
  });

  const createMenuItem = (action, setId) => ({
    label: action.label,
    icon: action.icon,
    isDestructive: action.isDestructive,
    onPress: async () => {
      if (await confirm({ icon: action.icon, ...action.prompt })) {
        mutation.mutate({ action, setId });
      }
    },
  });

  return { createMenuItem, isPending: mutation.isPending };
}
