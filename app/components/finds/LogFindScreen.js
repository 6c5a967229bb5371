import { useState } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import DraftEditor from './DraftEditor.js';

/**
 * Route params: `{fields?}` for a new find, `{sharedText}` from another app, `{clientId}` of a
 * stored draft, or `{type, set, event?, fields?}`.
 */
const LogFindScreen = ({ route: { params } }) => {
  const runSignedIn = useSignInGate();
  const currentUser = useCurrentUser();
  // Captured once, so that a session that expires meanwhile does not unmount the form.
  const [user, setUser] = useState(currentUser);

  if (!user && currentUser) {
    setUser(currentUser);
  }
  if (!user) {
    return (
      <Screen title="Log Find">
        <EmptyState
          icon="link"
          title="Sign in to share this link"
          hint="A free account lets you tell other collectors about a set."
          actionLabel="Sign in"
          onAction={runSignedIn}
        />
      </Screen>
    );
  }
  return <DraftEditor userId={user.id} params={params} />;
};

export default LogFindScreen;
