import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { invalidateFinds } from '../../service/finds.js';
import { removeCachedSet } from '../../service/sets.js';
import { useDraftQueue } from './DraftQueueContext.js';

export { REMOVE_ACTION, SELL_ACTION } from './ownerActions.js';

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
      if (action.closesSet) {
        if (navigation.isFocused()) {
          navigation.goBack();
        }
        removeCachedSet(queryClient, setId);
      }
      invalidateFinds(queryClient);
      await queue.deleteDrafts(
        (draft) => !draft.isDiscarded && draft.set?.id === setId && action.isDraftObsolete(draft),
      );
    },
    onError: showErrorToast,
  });

  const createMenuItem = (action, setId) => ({
    label: action.label,
    icon: action.icon,
    isDestructive: action.isDestructive,
    onPress: async () => {
      if (!action.prompt || (await confirm({ icon: action.icon, ...action.prompt }))) {
        mutation.mutate({ action, setId });
      }
    },
  });

  return { createMenuItem, isPending: mutation.isPending };
}
