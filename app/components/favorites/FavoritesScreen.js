import { SORTS } from '@scanline-scout/common/schemas/filters.js';
import { useState } from 'react';
import { useTheme } from '../../context/ThemeContext.js';
import SetGrid from '../sets/SetGrid.js';
import Chip from '../ui/Chip.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import { useFavoriteList } from './useFavoriteList.js';

const FavoritesScreen = ({ navigation }) => {
  const { tw } = useTheme();
  const [isByEnding, setIsByEnding] = useState(false);
  const query = useFavoriteList(isByEnding ? 'ending' : 'newest');

  return (
    <Screen title="Favorites">
      <SetGrid
        testID="favorites-grid"
        query={query}
        header={
          isByEnding || query.items.length > 1 ? (
            <Chip
              label={SORTS.ending.label}
              icon={SORTS.ending.icon}
              isSelected={isByEnding}
              onPress={() => setIsByEnding(!isByEnding)}
              style={tw`-my-1 ml-2 self-start`}
            />
          ) : null
        }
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
