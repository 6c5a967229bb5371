import { useFiltersSheet } from '../../context/FiltersSheetContext.js';
import { useSavedSearches } from '../../service/savedSearches.js';
import PushNotice from '../notifications/PushNotice.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';
import SavedSearchCard from './SavedSearchCard.js';

const SavedSearchesScreen = ({ navigation }) => {
  const query = useSavedSearches();
  const { openFilters } = useFiltersSheet();

  const handleOpenFilters = () => {
    navigation.popTo('Tabs', { screen: 'Feed' });
    openFilters();
  };

  return (
    <Screen title="Saved Searches" isGrouped>
      <PagedList
        query={query}
        renderItem={({ item }) => <SavedSearchCard search={item} />}
        header={query.items.some((search) => search.alertsOn) ? <PushNotice /> : null}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title="No saved searches"
            hint="Set your filters and tap Save search. We'll tell you when a new set matches."
            actionLabel="Open filters"
            onAction={handleOpenFilters}
          />
        }
      />
    </Screen>
  );
};

export default SavedSearchesScreen;
