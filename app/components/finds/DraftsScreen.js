import { FlatList } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import EmptyState from '../ui/EmptyState.js';
import OfflineBanner from '../ui/OfflineBanner.js';
import Screen from '../ui/Screen.js';
import { useQueueItems } from './DraftQueueContext.js';
import DraftRow from './DraftRow.js';

const DraftsScreen = ({ navigation }) => {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  const user = useCurrentUser();
  const runSignedIn = useSignInGate();
  const items = useQueueItems();

  const emptyState = user ? (
    <EmptyState
      icon="cloud-done-outline"
      title="No drafts"
      hint="Finds that you log with no signal wait here until they can be uploaded."
      actionLabel="Log a find"
      onAction={() => navigation.navigate('LogFind')}
    />
  ) : (
    <EmptyState
      icon="lock-closed-outline"
      title="You've been signed out"
      hint="Your drafts are still on this phone. Sign in to upload them."
      actionLabel="Sign in"
      onAction={runSignedIn}
    />
  );

  return (
    <Screen title="Drafts" isGrouped>
      <OfflineBanner message="Drafts upload when you reconnect." />
      <FlatList
        data={items}
        keyExtractor={(item) => item.draft.clientId}
        renderItem={({ item }) => <DraftRow item={item} />}
        ListEmptyComponent={emptyState}
        contentContainerStyle={[tw`column grow gap-3 p-4`, { paddingBottom: bottomInset + 16 }]}
      />
    </Screen>
  );
};

export default DraftsScreen;
