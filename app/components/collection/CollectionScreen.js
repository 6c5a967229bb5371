import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useItemMenu } from '../../hooks/useItemMenu.js';
import { REMOVE_ACTION, SELL_ACTION, useOwnerActions } from '../finds/useOwnerActions.js';
import SetGrid from '../sets/SetGrid.js';
import ActionSheet from '../ui/ActionSheet.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import IconButton from '../ui/IconButton.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import SearchField from '../ui/SearchField.js';
import CollectionCard from './CollectionCard.js';
import CollectionMenu from './CollectionMenu.js';
import CollectionSummary from './CollectionSummary.js';
import OwnedSetCard from './OwnedSetCard.js';
import { useCollectionSearch } from './useCollectionSearch.js';

const CollectionScreen = ({ navigation }) => {
  const { tw } = useTheme();
  const { createMenuItem, isPending } = useOwnerActions();
  const { query, drafts, sets, ...search } = useCollectionSearch();
  const menu = useItemMenu();
  const { count, totals } = query.data?.pages[0] ?? {};
  const items = [...drafts.map((draft) => ({ id: draft.clientId, draft })), ...sets];

  const addSet = () =>
    navigation.navigate('LogFind', { fields: { kind: 'bought', isPrivate: true } });

  const renderCard = (item, style) =>
    item.draft ? (
      <CollectionCard
        {...item.draft}
        onPress={() => navigation.navigate('LogFind', { clientId: item.id })}
        style={style}
      />
    ) : (
      <OwnedSetCard
        set={item}
        onOpenMenu={menu.openMenu}
        isMenuDisabled={isPending}
        style={style}
      />
    );

  const header = (
    <View style={tw`gap-2 px-2`}>
      {count > 0 && <CollectionSummary count={count} totals={totals} />}
      <SearchField
        label="Search your collection"
        placeholder="Name, model or serial number"
        value={search.searchText}
        onChangeText={search.setSearchText}
        style={tw`rounded-xl bg-card shadow-card`}
      />
    </View>
  );

  const emptyState = search.isSearching ? (
    <EmptyState
      icon="search"
      title="No sets match"
      hint={
        search.isPartial
          ? "You're offline, so only the sets on this phone were searched."
          : 'Try a name, a model, a serial number or a word from your notes.'
      }
    />
  ) : (
    <EmptyState
      icon="albums-outline"
      title="No sets yet"
      hint="Sets that you add here are seen only by you, unless you make them public."
      actionLabel="Add a set"
      onAction={addSet}
    >
      <Button
        label="Import a spreadsheet"
        variant="text"
        onPress={() => navigation.navigate('CollectionImport')}
      />
    </EmptyState>
  );

  return (
    <Screen
      title="My Collection"
      isGrouped
      actions={
        <>
          <IconButton icon="add" label="Add a set" color="accent" iconSize={26} onPress={addSet} />
          <CollectionMenu canExport={count > 0} />
        </>
      }
    >
      <SetGrid
        testID="collection-grid"
        query={query}
        items={items}
        renderCard={renderCard}
        header={count > 0 || search.isSearching ? header : null}
        // Drafts fill the list, which would hide that the stored sets have not loaded.
        footer={query.data ? null : <QueryFallback query={query} />}
        empty={query.isPlaceholderData ? <QueryFallback query={query} /> : emptyState}
      />
      <ActionSheet
        isVisible={menu.isOpen}
        onClose={menu.closeMenu}
        title={menu.item?.title}
        actions={[SELL_ACTION, REMOVE_ACTION].map((action) =>
          createMenuItem(action, menu.item?.id),
        )}
      />
    </Screen>
  );
};

export default CollectionScreen;
