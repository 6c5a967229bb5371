import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useDraftQueue } from './DraftQueueContext.js';
import { STORAGE_FAILURE_MESSAGE } from './draftText.js';

/** Saves a draft that needs no form, then calls `onSaved(draft)`. A failure shows as a toast. */
export function useSaveDraft(onSaved) {
  const { crashReports, haptics } = useDevice();
  const showToast = useToast();
  const queue = useDraftQueue();
  const { mutate, isPending } = useMutation({
    mutationFn: (draft) => queue.saveDraft(draft),
    onSuccess: (_result, draft) => {
      haptics.triggerImpact();
      onSaved(draft);
    },
    onError: (error) => {
      crashReports.recordError(error);
      showToast(STORAGE_FAILURE_MESSAGE, { tone: 'danger' });
    },
  });
  return { saveDraft: mutate, isSaving: isPending };
}
