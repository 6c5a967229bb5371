import { useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import PagedList from '../ui/PagedList.js';
import SetCard from './SetCard.js';
import SetGridSkeleton from './SetGridSkeleton.js';

const GRID_GAP = 8;
const ROWS_PER_BATCH = 4;
const RENDERED_VIEWPORT_COUNT = 7;

function getColumnCount(windowWidth) {
  if (windowWidth >= 900) {
    return 5;
  }
  return windowWidth >= 600 ? 4 : 2;
}

/** A virtualized grid of set cards. It takes the props of `PagedList`. */
const SetGrid = (listProps) => {
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  const columnCount = getColumnCount(width);
  const cardWidth = Math.floor((width - GRID_GAP * (columnCount + 1)) / columnCount);
  const cardStyle = useMemo(() => ({ width: cardWidth }), [cardWidth]);

  const renderCard = useCallback(
    ({ item }) => <SetCard set={item} style={cardStyle} />,
    [cardStyle],
  );

  return (
    <PagedList
      // FlatList cannot change numColumns without remounting.
      key={columnCount}
      testID="set-grid"
      numColumns={columnCount}
      renderItem={renderCard}
      loading={<SetGridSkeleton cardCount={columnCount * ROWS_PER_BATCH} cardStyle={cardStyle} />}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={RENDERED_VIEWPORT_COUNT}
      columnWrapperStyle={tw`gap-2 px-2`}
      contentContainerStyle={tw`max-w-full px-0 pt-2`}
      {...listProps}
    />
  );
};

export default SetGrid;
