import { useIsFocused } from '@react-navigation/native';
import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useErrorToast } from '../../context/ToastContext.js';
import { POLLING_QUERY_OPTIONS } from '../../service/queryClient.js';
import { fetchFeedArrivalIds, prependSetsToFeed } from '../../service/sets.js';

/**
 * Polls for sets that the visible Feed lacks. They are only counted until `showNewSets()`, because
 * inserting them would move the cards during a scroll or a tap.
 */
export function useNewSets(params, feedQuery) {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const isFocused = useIsFocused();
  const pages = feedQuery.data?.pages ?? [];
  const watermark = pages[0]?.watermark;

  const { data: arrivalIds, isError } = useQuery({
    ...POLLING_QUERY_OPTIONS,
    queryKey: ['feedArrivals', params, watermark],
    queryFn: ({ signal }) =>
      fetchFeedArrivalIds({ ...params, watermark, page: pages.at(-1).nextPage }, { signal }),
    enabled: isFocused && Boolean(watermark),
  });
  const loadedIds = new Set(pages.flatMap((page) => page.items.map(({ id }) => id)));
  const newSetIds = arrivalIds.filter((id) => !loadedIds.has(id));

  const { mutate, isPending } = useMutation({
    // A refresh would bury a set that sorts far down, so up to a page of them goes on top instead.
    mutationFn: () =>
      newSetIds.length < PAGE_SIZE
        ? prependSetsToFeed(queryClient, params, newSetIds)
        : feedQuery.refresh(),
    onError: showErrorToast,
  });

  return {
    newSetCount: feedQuery.isRefetching || isPending || isError ? 0 : newSetIds.length,
    showNewSets: () => mutate(),
  };
}
