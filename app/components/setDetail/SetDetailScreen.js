import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getSetQueryOptions } from '../../service/sets.js';
import { mergeCachedDetail } from '../sets/setDetailQuery.js';
import { useViewerOrigin } from '../sets/useViewerOrigin.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import SetDetail from './SetDetail.js';

const SetDetailScreen = ({ route }) => {
  const { setId, set: cardSet } = route.params;
  const origin = useViewerOrigin();
  const query = useQuery(getSetQueryOptions(setId, origin));
  const [initialUpdatedAt] = useState(query.dataUpdatedAt);
  const hasFreshDetail = Boolean(query.data) && query.dataUpdatedAt !== initialUpdatedAt;
  const set = hasFreshDetail ? query.data : mergeCachedDetail(cardSet, query.data);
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
