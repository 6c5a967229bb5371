import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { OWN_FINDS_QUERY_OPTIONS } from '../../service/collection.js';
import { formatDate } from '../../utils/dates.js';
import DraftsBanner from '../finds/DraftsBanner.js';
import SetRow from '../sets/SetRow.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';

function renderFind({ item: set }) {
  const entryText = `${set.entryType === 'sighting' ? 'Sighted' : 'Logged'} ${formatDate(set.loggedAt)}`;
  const placeText = set.visibility === 'hidden' ? 'No longer public' : set.locality;
  return <SetRow set={set} subtitle={[entryText, placeText].filter(Boolean).join(' · ')} />;
}

const MyFindsScreen = ({ navigation }) => {
  const query = usePagedQuery(OWN_FINDS_QUERY_OPTIONS);

  return (
    <Screen title="My Finds" isGrouped>
      <DraftsBanner />
      <PagedList
        query={query}
        renderItem={renderFind}
        empty={
          <EmptyState
            icon="camera-outline"
            title="No finds yet"
            hint="The sets that you spot or buy are listed here."
            actionLabel="Log a find"
            onAction={() => navigation.navigate('LogFind')}
          />
        }
      />
    </Screen>
  );
};

export default MyFindsScreen;
