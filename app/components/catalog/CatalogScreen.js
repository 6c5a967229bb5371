import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import EmptyState from '../ui/EmptyState.js';
import IconButton from '../ui/IconButton.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';
import SearchField from '../ui/SearchField.js';
import CatalogFilters from './CatalogFilters.js';
import CatalogRow from './CatalogRow.js';
import ModelsToFillIn from './ModelsToFillIn.js';
import NoCatalogMatch from './NoCatalogMatch.js';
import { useModelSearch } from './useModelSearch.js';

function renderModel({ item: model }) {
  return <CatalogRow model={model} />;
}

const CatalogScreen = ({ navigation }) => {
  const { tw } = useTheme();
  const runSignedIn = useSignInGate();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState({});
  const { query, nearMatches, guess, typedFields } = useModelSearch({ text, filters });
  const isFiltered = Object.values(filters).some((value) => value !== null);

  const updateFilters = (changes) => setFilters({ ...filters, ...changes });
  const openForm = () => runSignedIn(() => navigation.navigate('ModelForm', typedFields));

  const emptyState = isFiltered ? (
    <EmptyState
      icon="book-outline"
      title="No models match"
      hint="It may be under another brand or type."
      actionLabel="Clear filters"
      onAction={() => setFilters({})}
    />
  ) : (
    <NoCatalogMatch guess={guess} nearMatches={nearMatches} onAdd={openForm} />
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
        <View style={tw`column gap-1 pb-1 pt-2`}>
          <SearchField
            label="Search the catalog"
            placeholder="Brand or model number"
            value={text}
            onChangeText={setText}
            style={tw`mx-4`}
          />
          <CatalogFilters filters={filters} onChange={updateFilters} />
        </View>
      </View>
      <PagedList
        query={query}
        renderItem={renderModel}
        header={
          text || isFiltered ? null : (
            <ModelsToFillIn onSeeAll={() => updateFilters({ isConfirmed: false })} />
          )
        }
        empty={emptyState}
      />
    </Screen>
  );
};

export default CatalogScreen;
