import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { selectFilterParams } from '../../store/filtersSlice.js';
import ActiveFilters from '../filters/ActiveFilters.js';
import FilterBar from '../filters/FilterBar.js';
import NoMatches from '../filters/NoMatches.js';
import TypeStrip from '../filters/TypeStrip.js';
import DraftsBanner from '../finds/DraftsBanner.js';
import SetGrid from '../sets/SetGrid.js';
import FeedFooter from './FeedFooter.js';
import FeedHeader from './FeedHeader.js';
import NewSetsButton from './NewSetsButton.js';
import { useFeed } from './useFeed.js';
import { useFeedUpdates } from './useFeedUpdates.js';

const FeedScreen = () => {
  const { tw } = useTheme();
  const filterParams = useSelector(selectFilterParams, shallowEqual);
  const query = useFeed(filterParams);
  const newSetCount = useFeedUpdates(filterParams, query);
  const listRef = useRef(null);

  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterParams]);

  const showNewSets = () => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    query.refresh();
  };

  return (
    <View style={tw`flex-1 bg-page`}>
      <FeedHeader />
      <FilterBar />
      <SetGrid
        ref={listRef}
        query={query}
        header={
          <>
            <TypeStrip />
            <ActiveFilters />
            <DraftsBanner />
          </>
        }
        empty={<NoMatches />}
        footer={<FeedFooter />}
      />
      <NewSetsButton count={newSetCount} onPress={showNewSets} />
    </View>
  );
};

export default FeedScreen;
