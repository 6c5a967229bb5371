import { useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import PagedList from '../ui/PagedList.js';
import PollFailureNotice from './PollFailureNotice.js';
import SetCard from './SetCard.js';
import SetGridSkeleton from './SetGridSkeleton.js';

const GRID_GAP = 8;
const ROWS_PER_BATCH = 4;
const RENDERED_VIEWPORT_COUNT = 7;

const BREAKPOINTS = [
  { minWidth: 900, columnCount: 5 },
  { minWidth: 600, columnCount: 4 },
  { minWidth: 280, columnCount: 2 },
  { minWidth: 0, columnCount: 1 },
];

/** Large text needs wider cards, so it counts as a narrower window. */
function getColumnCount(windowWidth, fontScale) {
  const effectiveWidth = windowWidth / Math.max(fontScale, 1);
  return BREAKPOINTS.find(({ minWidth }) => effectiveWidth >= minWidth).columnCount;
}

function renderSetCard(set, style) {
  return <SetCard set={set} style={style} />;
}

/** A virtualized grid of set cards. It takes the props of `PagedList`. */
const SetGrid = ({ query, renderCard = renderSetCard, ...listProps }) => {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = getColumnCount(width, fontScale);
  const cardWidth = Math.floor((width - GRID_GAP * (columnCount + 1)) / columnCount);
  // The gap is a margin, because FlatList throws on a columnWrapperStyle with a single column.
  const cardStyle = useMemo(() => ({ width: cardWidth, marginLeft: GRID_GAP }), [cardWidth]);

  const renderItem = useCallback(
    ({ item }) => renderCard(item, cardStyle),
    [renderCard, cardStyle],
  );

  return (
    <>
      <PagedList
        // FlatList cannot change numColumns without remounting.
        key={columnCount}
        testID="set-grid"
        query={query}
        numColumns={columnCount}
        renderItem={renderItem}
        loading={<SetGridSkeleton cardCount={columnCount * ROWS_PER_BATCH} cardStyle={cardStyle} />}
        initialNumToRender={ROWS_PER_BATCH}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        windowSize={RENDERED_VIEWPORT_COUNT}
        contentContainerStyle={tw`max-w-full px-0 pt-2`}
        {...listProps}
      />
      {!query.isError && <PollFailureNotice />}
    </>
  );
};

export default SetGrid;
