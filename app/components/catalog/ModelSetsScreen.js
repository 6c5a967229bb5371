import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { getModelSetsOptions } from '../../service/models.js';
import PollFailureNotice from '../sets/PollFailureNotice.js';
import SetRow from '../sets/SetRow.js';
import { useViewerOrigin } from '../sets/useViewerOrigin.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';
import { SET_GROUPS } from './setGroups.js';

const ModelSetsScreen = ({ route }) => {
  const { modelId, modelName, group } = route.params;
  const { title, getSubtitle } = SET_GROUPS[group];
  const origin = useViewerOrigin();
  const query = usePagedQuery(getModelSetsOptions(modelId, group, origin));

  return (
    <Screen isGrouped title={title} subtitle={modelName}>
      <PagedList
        query={query}
        renderItem={({ item: set }) => (
          <SetRow set={set} subtitle={getSubtitle?.(set)} hasFacts={false} />
        )}
        empty={<EmptyState title="No sets here" hint="Go back to see this model's other sets." />}
      />
      {!query.isError && <PollFailureNotice />}
    </Screen>
  );
};

export default ModelSetsScreen;
