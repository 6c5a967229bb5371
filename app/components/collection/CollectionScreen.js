import { useItemMenu } from '../../hooks/useItemMenu.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { fetchCollection } from '../../service/collection.js';
import { PERSISTED_QUERY_OPTIONS } from '../../service/queryClient.js';
import { formatPurchase } from '../finds/purchaseText.js';
import { REMOVE_ACTION, SELL_ACTION, useOwnerActions } from '../finds/useOwnerActions.js';
import SetRow from '../sets/SetRow.js';
import ActionSheet from '../ui/ActionSheet.js';
import EmptyState from '../ui/EmptyState.js';
import IconButton from '../ui/IconButton.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';
import CollectionSummary from './CollectionSummary.js';

const CollectionScreen = ({ navigation }) => {
  const runSignedIn = useSignInGate();
  const { createMenuItem, isPending } = useOwnerActions();
  const query = usePagedQuery({
    queryKey: ['me', 'collection'],
    fetchPage: fetchCollection,
    ...PERSISTED_QUERY_OPTIONS,
  });
  const menu = useItemMenu();
  const { count, totals } = query.data?.pages[0] ?? {};

  const logBoughtSet = () => runSignedIn(() => navigation.navigate('LogFind', { kind: 'bought' }));

  const renderSet = ({ item: set }) => (
    <SetRow
      set={set}
      subtitle={formatPurchase(set)}
      isOwned
      trailing={
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${set.title}`}
          color="secondary"
          isDisabled={isPending}
          onPress={() => menu.openMenu(set)}
        />
      }
    />
  );

  return (
    <Screen
      title="My Collection"
      isGrouped
      actions={
        <IconButton
          icon="add"
          label="Add a set"
          color="accent"
          iconSize={26}
          onPress={logBoughtSet}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderSet}
        header={count > 0 ? <CollectionSummary count={count} totals={totals} /> : null}
        empty={
          <EmptyState
            icon="albums-outline"
            title="No sets yet"
            hint="Log a set that you bought, or choose Add to collection on any set."
            actionLabel="Log a set you own"
            onAction={logBoughtSet}
          />
        }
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
