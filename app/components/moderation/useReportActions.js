import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useToast } from '../../context/ToastContext.js';
import { getErrorMessage } from '../../service/apiClient.js';
import { resolveReport } from '../../service/reports.js';
import { ACTION_DETAILS } from './moderationActions.js';

/** Returns `runAction(action)` for `report`, and the `pendingAction` or null. */
export function useReportActions(report) {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action) => resolveReport(report.id, action),
    onSuccess: (_data, action) => showToast(ACTION_DETAILS[action].successMessage),
    onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
    // An action can change any set, model or list, and a 409 means that the queue is outdated.
    onSettled: () => queryClient.invalidateQueries(),
  });

  const runAction = async (action) => {
    const { label, buildPrompt } = ACTION_DETAILS[action];
    if (!buildPrompt || (await confirm({ ...buildPrompt(report), confirmLabel: label }))) {
      mutate(action);
    }
  };

  return { runAction, pendingAction: isPending ? variables : null };
}
