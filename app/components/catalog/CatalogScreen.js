import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import EmptyState from '../ui/EmptyState.js';
import IconButton from '../ui/IconButton.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';
import SearchField from '../ui/SearchField.js';
import ModelRow from './ModelRow.js';
import { useModelSearch } from './useModelSearch.js';

const CatalogScreen = ({ navigation }) => {
  const { tw } = useTheme();
  const runSignedIn = useSignInGate();
  const { searchText, setSearchText, query } = useModelSearch();

  const openForm = () => runSignedIn(() => navigation.navigate('ModelForm'));

  const renderModel = ({ item: model }) => (
    <ModelRow
      model={model}
      onPress={() => navigation.navigate('ModelDetail', { modelId: model.id })}
      style={tw`rounded-xl bg-card p-3 shadow-card`}
    />
  );

  return (
    <Screen
      isGrouped
      title="Catalog"
      actions={
        <IconButton
          icon="add"
          label="Add a model"
          color="accent"
          iconSize={26}
          onPress={openForm}
        />
      }
    >
      <View style={tw`border-b border-border bg-card`}>
        <View style={tw`column px-4 py-2`}>
          <SearchField
            label="Search the catalog"
            placeholder="Brand or model number"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      </View>
      <PagedList
        query={query}
        renderItem={renderModel}
        empty={
          <EmptyState
            icon="book-outline"
            title="Not in the catalog yet"
            hint="Check the label on the back of the set, or add the model for other collectors."
            actionLabel="Add this model"
            onAction={openForm}
          />
        }
      />
    </Screen>
  );
};

export default CatalogScreen;
