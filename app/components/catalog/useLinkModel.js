import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useToast } from '../../context/ToastContext.js';
import { getErrorMessage } from '../../service/apiClient.js';
import { linkSetToModel } from '../../service/models.js';
import { invalidateCatalog } from './catalogCache.js';
import { formatModelName } from './modelText.js';

/** A mutation that links the set `setId` to a model, or unlinks it when given null. */
export function useLinkModel(setId) {
  const queryClient = useQueryClient();
  const showToast = useToast();

  return useMutation({
    mutationFn: (model) => linkSetToModel(setId, model?.id ?? null),
    onSuccess: async (_data, model) => {
      await invalidateCatalog(queryClient);
      showToast(model ? `Linked to ${formatModelName(model)}.` : 'Link removed.');
    },
    onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
  });
}
