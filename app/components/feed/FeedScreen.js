import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { selectFilterParams } from '../../store/filtersSlice.js';
import { getResultsKey } from '../../utils/filters.js';
import FilterBar from '../filters/FilterBar.js';
import FilterRow from '../filters/FilterRow.js';
import DraftsBanner from '../finds/DraftsBanner.js';
import SetGrid from '../sets/SetGrid.js';
import { useNewSets } from '../sets/useNewSets.js';
import Text from '../ui/Text.js';
import FeedFooter from './FeedFooter.js';
import FeedHeader from './FeedHeader.js';
import HomePrompt from './HomePrompt.js';
import NewSetsButton from './NewSetsButton.js';
import NoMatches from './NoMatches.js';
import SortChip from './SortChip.js';
import TypeStrip from './TypeStrip.js';
import { formatResultCount } from './resultCount.js';
import { useFeed } from './useFeed.js';

const FeedScreen = () => {
  const { tw } = useTheme();
  const filterParams = useSelector(selectFilterParams, shallowEqual);
  const query = useFeed(filterParams);
  const { newSetCount, showNewSets } = useNewSets(filterParams, query);
  const listRef = useRef(null);
  const firstPage = query.data?.pages[0] ?? {};
  const { totalCount, unknownCount } = firstPage;
  const resultsKey = getResultsKey(filterParams);

  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resultsKey]);

  const handleShowNewSets = () => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    showNewSets();
  };

  const header = (
    <View style={tw`-mb-1 -mt-3`}>
      <TypeStrip />
      <FilterRow omittedFilters={['query', 'types']}>
        <SortChip filters={filterParams} />
        {totalCount !== undefined && (
          <Text variant="small" weight="semibold" color="secondary" style={tw`px-1`}>
            {`${formatResultCount(totalCount)} ${totalCount === 1 ? 'set' : 'sets'}`}
          </Text>
        )}
      </FilterRow>
      <HomePrompt />
      <DraftsBanner />
    </View>
  );

  return (
    <View style={tw`flex-1 bg-page`}>
      <FeedHeader />
      <FilterBar>
        <SetGrid
          ref={listRef}
          query={query}
          onTouchStart={query.preventReloads}
          header={header}
          empty={<NoMatches filters={filterParams} firstPage={firstPage} />}
          footer={
            <FeedFooter filters={filterParams} sets={query.items} unknownCount={unknownCount} />
          }
        />
      </FilterBar>
      <NewSetsButton count={newSetCount} onPress={handleShowNewSets} />
    </View>
  );
};

export default FeedScreen;
