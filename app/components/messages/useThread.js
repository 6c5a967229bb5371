import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchMessages } from '../../service/conversations.js';
import { getThreadKey } from '../../service/messageCache.js';
import { mergeNewestPage, mergeOlderPage } from '../../utils/threadState.js';

const NO_MESSAGES = [];

/**
 * Loads the messages of `conversationId`. It is not an infinite query, which would refetch every
 * loaded page after a reconnect and overwrite messages that arrive while a page is loading.
 */
export function useThread(conversationId) {
  const queryClient = useQueryClient();
  const queryKey = getThreadKey(conversationId);

  const query = useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const page = await fetchMessages(conversationId, { signal });
      return mergeNewestPage(queryClient.getQueryData(queryKey), page);
    },
    staleTime: 0,
    // It compares by index, so one new message would copy every loaded message.
    structuralSharing: false,
  });

  const olderPageRequest = useMutation({
    mutationFn: (cursor) => fetchMessages(conversationId, { page: cursor }),
    onSuccess: (page, cursor) => {
      queryClient.setQueryData(
        queryKey,
        (thread) => thread && mergeOlderPage(thread, page, cursor),
      );
    },
  });

  const loadOlderMessages = () => {
    if (query.data?.nextPage && !olderPageRequest.isPending) {
      olderPageRequest.mutate(query.data.nextPage);
    }
  };

  return {
    query,
    messages: query.data?.items ?? NO_MESSAGES,
    loadOlderMessages,
    isLoadingOlder: olderPageRequest.isPending,
    hasOlderPageError: olderPageRequest.isError,
  };
}
