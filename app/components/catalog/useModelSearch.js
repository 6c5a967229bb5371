import { MAX_QUERY_LENGTH } from '@scanline-scout/common/limits.js';
import { decodeModelNumber } from '@scanline-scout/common/modelNumbers/decodeModelNumber.js';
import { splitModelName } from '@scanline-scout/common/modelSearch.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useThrottledValue } from '../../hooks/useThrottledValue.js';
import { getModelSearchOptions } from '../../service/models.js';
import { getLocalSearchOptions } from '../../service/savedCatalog/catalogQueries.js';
import { useIsUnanswered } from './useIsUnanswered.js';
import { useSavedCatalog } from './useSavedCatalog.js';

/**
 * Searches the catalog as `text` is typed: on the server, or in the saved copy when that does not
 * answer. Returns the paged `query` and its `models`. When there are none, it also returns
 * `nearMatches`, and the `guess` that the number decodes to. `typedFields` start a new model.
 */
export function useModelSearch({ text, filters, isEnabled = true }) {
  const isOnline = useIsOnline();
  const savedCatalog = useSavedCatalog();
  const searchTerm = useThrottledValue(text.trim().slice(0, MAX_QUERY_LENGTH));
  const search = { ...filters, query: searchTerm };

  const serverQuery = usePagedQuery({
    ...getModelSearchOptions(search),
    enabled: isEnabled,
    // Offline, the previous results would stay on screen as if they matched the new text.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  const isUnanswered = useIsUnanswered(serverQuery);
  const localQuery = usePagedQuery({
    ...getLocalSearchOptions(savedCatalog, search),
    enabled: isEnabled && isUnanswered && Boolean(savedCatalog.manifest),
    placeholderData: keepPreviousData,
  });

  const query = isUnanswered && localQuery.data ? localQuery : serverQuery;
  const hasNoMatch = isEnabled && query.items.length === 0 && (isUnanswered || Boolean(query.data));
  const { manifest } = savedCatalog;
  const { typedName, decodedModel } = useMemo(() => {
    const name = splitModelName(searchTerm, manifest?.brands ?? []);
    return { typedName: name, decodedModel: decodeModelNumber(name) };
  }, [searchTerm, manifest]);

  return {
    query,
    typedFields: { ...typedName, ...decodedModel },
    models: isEnabled ? query.items : [],
    nearMatches: (hasNoMatch && query.data?.pages[0].nearMatches) || [],
    guess: hasNoMatch ? decodedModel : null,
  };
}
