import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { invalidateCatalog, linkSetToModel } from '../../service/models.js';
import { formatModelName } from '../../utils/modelText.js';

/** A mutation that links the set `setId` to a model, or unlinks it when given null. */
export function useLinkModel(setId) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return useMutation({
    mutationFn: (model) => linkSetToModel(setId, model?.id ?? null),
    onSuccess: async (_data, model) => {
      await invalidateCatalog(queryClient);
      showToast(model ? `Linked to ${formatModelName(model)}.` : 'Link removed.');
    },
    onError: showErrorToast,
  });
}
