import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getPollInterval } from '../../service/queryClient.js';
import { mergeSet } from '../../service/setCache.js';
import { getSetQueryOptions } from '../../service/sets.js';
import { useViewerOrigin } from '../sets/useViewerOrigin.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import SetDetail from './SetDetail.js';

/** `cachedDetail` can be days old, and its distance can be from another origin. */
function combineCopies(cardSet, cachedDetail) {
  return cardSet && cachedDetail
    ? { ...mergeSet(cachedDetail, cardSet), distanceMi: cardSet.distanceMi }
    : (cardSet ?? cachedDetail);
}

const SetDetailScreen = ({ route }) => {
  const { setId, set: cardSet } = route.params;
  const origin = useViewerOrigin();
  const isFocused = useIsFocused();
  const query = useQuery({
    ...getSetQueryOptions(setId, origin),
    refetchInterval: (setQuery) => isFocused && getPollInterval(setQuery),
  });
  const [initialUpdatedAt] = useState(query.dataUpdatedAt);
  const hasFreshDetail = Boolean(query.data) && query.dataUpdatedAt !== initialUpdatedAt;
  const set = hasFreshDetail ? query.data : combineCopies(cardSet, query.data);
  const isRemoved = query.error?.status === 404;

  if (!set || isRemoved) {
    return (
      <Screen title="Set">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <SetDetail key={set.id} set={set} query={query} />;
};

export default SetDetailScreen;
