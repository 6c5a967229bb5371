import { useQuery } from '@tanstack/react-query';
import { apiClient } from './apiClient.js';
import { PERSISTED_QUERY_OPTIONS } from './queryClient.js';

async function fetchBrands({ signal }) {
  const { data } = await apiClient.get('/brands', { signal });
  return data.items;
}

export function useBrands() {
  return useQuery({ queryKey: ['brands'], queryFn: fetchBrands, ...PERSISTED_QUERY_OPTIONS });
}
