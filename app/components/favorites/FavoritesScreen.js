import SetGrid from '../sets/SetGrid.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import { useFavoriteList } from './useFavoriteList.js';

const FavoritesScreen = ({ navigation }) => {
  const query = useFavoriteList();

  return (
    <Screen title="Favorites">
      <SetGrid
        testID="favorites-grid"
        query={query}
        empty={
          <EmptyState
            icon="heart-outline"
            title="No favorites yet"
            hint="Tap the heart on a set to keep it here, even after its listing ends."
            actionLabel="Browse sets"
            onAction={() => navigation.popTo('Tabs', { screen: 'Feed' })}
          />
        }
      />
    </Screen>
  );
};

export default FavoritesScreen;
