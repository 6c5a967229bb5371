import { useConfirm } from '../../context/ConfirmContext.js';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { useResolveReport } from '../../service/reports.js';
import { ACTION_DETAILS } from './moderationActions.js';

/**
 * Returns `runAction(action)` for `report`, and the `pendingAction` or null. `followUp` is the
 * screen's `useRevisionFollowUp`, whose sheet outlives the report's card.
 */
export function useReportActions(report, followUp) {
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const revision = report.targetType === 'revision' ? report.target : null;

  const { mutate, isPending, variables } = useResolveReport(report.id, {
    async onSuccess(_data, action) {
      const wasHidden = revision && ['hide', 'ban'].includes(action);
      const hasRemnants = wasHidden && (await followUp.showRemnants(revision));
      if (!hasRemnants) {
        showToast(ACTION_DETAILS[action].successMessage);
      }
    },
    onError(error) {
      if (!(revision && followUp.offerEdit(error, revision))) {
        showErrorToast(error);
      }
    },
  });

  const runAction = async (action) => {
    const { label, icon, buildPrompt } = ACTION_DETAILS[action];
    if (!buildPrompt || (await confirm({ icon, ...buildPrompt(report), confirmLabel: label }))) {
      mutate(action);
    }
  };

  return { runAction, pendingAction: isPending ? variables : null };
}
