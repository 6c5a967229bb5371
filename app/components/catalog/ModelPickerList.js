import { FlatList } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import InlineQueryFallback from '../ui/InlineQueryFallback.js';
import SearchField from '../ui/SearchField.js';
import Text from '../ui/Text.js';
import ModelRow from './ModelRow.js';
import { useModelSearch } from './useModelSearch.js';

const ModelPickerList = ({ initialText, onSelect }) => {
  const { tw } = useTheme();
  const { searchText, setSearchText, query } = useModelSearch(initialText);
  const isPageUnavailable = !query.data || query.isFetchingNextPage || query.isFetchNextPageError;

  const renderModel = ({ item: model }) => (
    <ModelRow model={model} hasChevron={false} onPress={() => onSelect(model)} style={tw`py-2`} />
  );

  return (
    <>
      <SearchField
        label="Search the catalog"
        placeholder="Brand or model number"
        value={searchText}
        onChangeText={setSearchText}
        style={tw`mx-4 mb-2`}
      />
      <FlatList
        data={query.items}
        renderItem={renderModel}
        onEndReached={query.isFetchNextPageError ? undefined : query.loadMore}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`px-4`}
        ListEmptyComponent={
          query.data && (
            <Text color="secondary" style={tw`p-6 text-center`}>
              No model in the catalog matches that.
            </Text>
          )
        }
        ListFooterComponent={
          isPageUnavailable && (
            <InlineQueryFallback
              query={query}
              onRetry={query.data ? query.loadMore : query.refetch}
            />
          )
        }
      />
    </>
  );
};

export default ModelPickerList;
