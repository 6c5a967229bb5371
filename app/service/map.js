import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '../hooks/usePagedQuery.js';
import { apiClient } from './apiClient.js';
import { POLL_INTERVAL_MS, getRecoveryInterval } from './queryClient.js';
import { fetchSets } from './sets.js';

async function fetchClusters(params, { signal }) {
  const { data } = await apiClient.get('/map', { params, signal });
  return data.clusters;
}

/** Polls the clusters while `isVisible`. `params` are the filters and the viewport's edges. */
export function useClusters(params, isVisible) {
  return useQuery({
    queryKey: ['map', params],
    queryFn: ({ signal }) => fetchClusters(params, { signal }),
    placeholderData: keepPreviousData,
    enabled: isVisible,
    refetchInterval: (query) => getRecoveryInterval(query) || POLL_INTERVAL_MS,
  });
}

function isInBounds({ lat, lng }, { west, south, east, north }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** The paged query for the sets of one pin. */
export function usePinSets({ clusterId, bounds }, filters) {
  return usePagedQuery({
    queryKey: ['sets', 'pin', clusterId, bounds, filters],
    fetchPage: async ({ page, signal }) => {
      const params = { ...filters, cluster: clusterId, page };
      const { items, nextPage } = await fetchSets(params, { signal });
      // A cell at the edge of the map also holds sets that are out of view and not part of the pin.
      return { items: items.filter((set) => isInBounds(set, bounds)), nextPage };
    },
  });
}
