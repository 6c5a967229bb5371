import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { getModelRevisionsOptions } from '../../service/models.js';
import Card from '../ui/Card.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';
import RevisionRow from './RevisionRow.js';

function renderRevision({ item: revision }) {
  return (
    <Card>
      <RevisionRow revision={revision} />
    </Card>
  );
}

const ModelRevisionsScreen = ({ route }) => {
  const { modelId } = route.params;
  const query = usePagedQuery(getModelRevisionsOptions(modelId));

  return (
    <Screen isGrouped title="Revision history">
      <PagedList
        query={query}
        renderItem={renderRevision}
        empty={
          <EmptyState
            icon="time-outline"
            title="No edits yet"
            hint="Changes to this model will be listed here."
          />
        }
      />
    </Screen>
  );
};

export default ModelRevisionsScreen;
