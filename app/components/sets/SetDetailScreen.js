import { useQuery } from '@tanstack/react-query';
import { fetchSet } from '../../service/sets.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import SetDetail from './SetDetail.js';
import { useViewerOrigin } from './useViewerOrigin.js';

const SetDetailScreen = ({ route }) => {
  const { setId, set: cardSet } = route.params;
  const origin = useViewerOrigin();
  const query = useQuery({
    queryKey: ['set', setId, origin],
    queryFn: ({ signal }) => fetchSet(setId, origin, { signal }),
  });
  const set = query.data ?? cardSet;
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
