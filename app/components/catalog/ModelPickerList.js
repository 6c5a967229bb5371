import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import InlineQueryFallback from '../ui/InlineQueryFallback.js';
import SearchField from '../ui/SearchField.js';
import Text from '../ui/Text.js';
import ModelGuess from './ModelGuess.js';
import ModelRow from './ModelRow.js';
import { useModelSearch } from './useModelSearch.js';

/** `renderFooter(typedFields)` gets the fields that the typed text gives a new model. */
const ModelPickerList = ({ initialText, excludedModelId, onSelect, renderFooter }) => {
  const { tw } = useTheme();
  const [text, setText] = useState(initialText);
  const { query, models, nearMatches, guess, typedFields } = useModelSearch({ text });
  const isPageUnavailable = !query.data || query.isFetchingNextPage || query.isFetchNextPageError;

  const renderModel = ({ item: model }) => (
    <ModelRow model={model} hasChevron={false} onPress={() => onSelect(model)} style={tw`py-2`} />
  );

  const noMatchHeader = (
    <View style={tw`gap-3 py-2`}>
      {guess && <ModelGuess guess={guess} />}
      <Text color="secondary">
        No model in the catalog matches that.{nearMatches.length > 0 && ' These are near:'}
      </Text>
    </View>
  );

  return (
    <>
      <SearchField
        label="Search the catalog"
        placeholder="Brand or model number"
        value={text}
        onChangeText={setText}
        style={tw`mx-4 mb-2`}
      />
      <FlatList
        data={[...models, ...nearMatches].filter((model) => model.id !== excludedModelId)}
        renderItem={renderModel}
        onEndReached={query.isFetchNextPageError ? undefined : query.loadMore}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`px-4`}
        ListHeaderComponent={query.data && models.length === 0 ? noMatchHeader : null}
        ListFooterComponent={
          isPageUnavailable && (
            <InlineQueryFallback
              query={query}
              onRetry={query.data ? query.loadMore : query.refetch}
            />
          )
        }
      />
      {renderFooter && (
        <View style={tw`flex-row flex-wrap gap-2 px-4 pt-2`}>{renderFooter(typedFields)}</View>
      )}
    </>
  );
};

export default ModelPickerList;
