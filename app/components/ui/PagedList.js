import { useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import Notice from './Notice.js';
import QueryFallback from './QueryFallback.js';
import Spinner from './Spinner.js';
import StaleDataBanner from './StaleDataBanner.js';

const BOTTOM_PADDING = 16;

function getItemId(item) {
  return item.id;
}

/** A list for a `usePagedQuery` result, with its loading, empty, error and offline states. */
const PagedList = ({
  query,
  items = query.items,
  header,
  footer,
  empty,
  loading,
  contentContainerStyle,
  ...listProps
}) => {
  const { tw, colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await query.refresh();
    setIsRefreshing(false);
  };

  const handleEndReached = () => {
    // The error footer changes the content height, which would otherwise retry in a loop.
    if (!query.isFetchNextPageError) {
      query.loadMore();
    }
  };

  const renderFooter = () => {
    if (query.isFetchingNextPage) {
      return <Spinner size="small" />;
    }
    if (query.isFetchNextPageError) {
      return (
        <Notice
          message="We couldn't load more."
          actionLabel="Try again"
          onAction={query.loadMore}
          style={tw`m-3`}
        />
      );
    }
    return items.length > 0 && !query.hasNextPage ? footer : null;
  };

  return (
    <>
      {query.data && <StaleDataBanner query={query} />}
      <FlatList
        data={items}
        keyExtractor={getItemId}
        ListHeaderComponent={header}
        ListEmptyComponent={query.data ? empty : <QueryFallback query={query} loading={loading} />}
        ListFooterComponent={renderFooter()}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing && !query.isPaused}
            onRefresh={handleRefresh}
            colors={[colors.accent]}
            tintColor={colors.accent}
            progressBackgroundColor={colors.card}
          />
        }
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          tw`column grow gap-2 px-4 pt-3`,
          contentContainerStyle,
          { paddingBottom: bottomInset + BOTTOM_PADDING },
        ]}
        {...listProps}
      />
    </>
  );
};

export default PagedList;
