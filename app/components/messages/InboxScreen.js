import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import InboxSections from './InboxSections.js';

const InboxScreen = () => {
  const currentUser = useCurrentUser();
  const runSignedIn = useSignInGate();

  return (
    <Screen title="Inbox" isTab isGrouped isScrollable={!currentUser}>
      {currentUser ? (
        <InboxSections />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title="Talk to other collectors"
          hint="Ask about a find, arrange a pickup, and hear about new matches and price drops."
          actionLabel="Sign in to see messages"
          onAction={runSignedIn}
        />
      )}
    </Screen>
  );
};

export default InboxScreen;
