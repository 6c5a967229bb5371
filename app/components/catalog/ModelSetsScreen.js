import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { getModelSetsOptions } from '../../service/models.js';
import PollFailureNotice from '../sets/PollFailureNotice.js';
import SetRow from '../sets/SetRow.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';
import { SET_GROUPS } from './setGroups.js';

const ModelSetsScreen = ({ route }) => {
  const { modelId, modelName, group } = route.params;
  const { title, getSubtitle } = SET_GROUPS[group];
  const query = usePagedQuery(getModelSetsOptions(modelId, group));

  return (
    <Screen isGrouped title={title} subtitle={modelName}>
      <PagedList
        query={query}
        renderItem={({ item: set }) => <SetRow set={set} subtitle={getSubtitle?.(set)} />}
        empty={<EmptyState title="No sets here" hint="Go back to see this model's other sets." />}
      />
      {!query.isError && <PollFailureNotice />}
    </Screen>
  );
};

export default ModelSetsScreen;
