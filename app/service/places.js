import { US_TERRITORIES } from '@scanline-scout/common/countries.js';
import { roundCoordinates } from '@scanline-scout/common/distance.js';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useThrottledValue } from '../hooks/useThrottledValue.js';
import { apiClient } from './apiClient.js';
import { PERSISTED_QUERY_OPTIONS } from './queryClient.js';

export const BUNDLED_POSTAL_COUNTRIES = ['US', 'CA', ...US_TERRITORIES];
const MIN_TOWN_QUERY_LENGTH = 2;

async function fetchPostalCodePlace({ postalCode, country }, { signal } = {}) {
  const params = { postalCode, country };
  const { data } = await apiClient.get('/places/postal-code', { params, signal });
  return data;
}

/** Rounds `position` as the server does, which keeps the exact one out of request logs. */
export async function fetchNearestPlace(position, { signal } = {}) {
  const params = roundCoordinates(position);
  const { data } = await apiClient.get('/places/nearest', { params, signal });
  return data;
}

/** Returns the phone's `position`, rounded, as an origin that is named after the nearest town. */
export async function fetchPositionOrigin(position) {
  const { country, locality } = await fetchNearestPlace(position);
  return { country, locality, ...roundCoordinates(position) };
}

/** Fails with a message for the field `place` unless it names exactly one town. */
export async function fetchTown({ place, country }) {
  const { data } = await apiClient.get('/places/town', { params: { place, country } });
  return data;
}

async function searchTowns({ query, country }, { signal } = {}) {
  const { data } = await apiClient.get('/places', { params: { query, country }, signal });
  return data;
}

export function getPostalCodeQueryOptions({ postalCode, country }) {
  return {
    queryKey: ['place', country, postalCode],
    queryFn: ({ signal }) => fetchPostalCodePlace({ postalCode, country }, { signal }),
    staleTime: Infinity,
    ...PERSISTED_QUERY_OPTIONS,
  };
}

/** Returns `{lat, lng, locality}` of the origin of `filters`, or `{}` while it is unknown. */
export function useOriginPlace(filters) {
  const enabled = Boolean(filters.postalCode);
  const { data } = useQuery({ ...getPostalCodeQueryOptions(filters), enabled });
  const { lat, lng, locality } = data ?? filters;
  return { lat, lng, locality };
}

/** An operator can import postal codes for more countries than the bundled ones. */
export function useHasPostalCodes(country) {
  const isBundled = BUNDLED_POSTAL_COUNTRIES.includes(country);
  const { data } = useQuery({
    queryKey: ['places', 'country', country],
    queryFn: ({ signal }) => searchTowns({ country }, { signal }),
    enabled: !isBundled,
    staleTime: HOUR_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
  return isBundled || Boolean(data?.hasPostalCodes);
}

/** Returns the towns that complete `query`. Suggestions are optional, so a failure gives none. */
export function useTownSuggestions({ query: text, country }) {
  const query = useThrottledValue(text.trim());
  const isEnabled = Math.min(query.length, text.length) >= MIN_TOWN_QUERY_LENGTH;
  const { data, isPaused } = useQuery({
    queryKey: ['places', 'towns', country, query],
    queryFn: ({ signal }) => searchTowns({ query, country }, { signal }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  return isEnabled && data && !isPaused ? data.items : [];
}
