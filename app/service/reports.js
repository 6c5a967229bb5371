import { useMutation, useQueryClient } from '@tanstack/react-query';
import { apiClient } from './apiClient.js';

function createListOptions(key, path) {
  return {
    queryKey: ['me', key],
    fetchPage: async ({ page, signal }) =>
      (await apiClient.get(path, { params: { page }, signal })).data,
    staleTime: 0,
  };
}

export const MODERATION_QUEUE_OPTIONS = createListOptions('moderationQueue', '/moderation/reports');
export const MODERATION_LOG_OPTIONS = createListOptions('moderationLog', '/moderation/actions');

export async function postReport(report) {
  await apiClient.post('/reports', report);
}

function useModerationMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  // An action can change any set, model or list, and a 409 means that the screen is outdated.
  return useMutation({ mutationFn, onSettled: () => queryClient.invalidateQueries(), ...options });
}

export function useResolveReport(reportId, options) {
  return useModerationMutation(
    (action) => apiClient.post(`/moderation/reports/${reportId}/actions`, { action }),
    options,
  );
}

export function useUndoAction(options) {
  return useModerationMutation(
    (actionId) => apiClient.post(`/moderation/actions/${actionId}/undo`),
    options,
  );
}
