import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { resolveReport } from '../../service/reports.js';
import { ACTION_DETAILS } from './moderationActions.js';

/** Returns `runAction(action)` for `report`, and the `pendingAction` or null. */
export function useReportActions(report) {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action) => resolveReport(report.id, action),
    onSuccess: (_data, action) => showToast(ACTION_DETAILS[action].successMessage),
    onError: showErrorToast,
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
