import { useState } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { createDraft } from '../../service/drafts/draft.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import { useDraftQueue } from './DraftQueueContext.js';
import FindForm from './FindForm.js';

// Two waiting drafts of these types for one set would overwrite each other.
const SINGLE_DRAFT_TYPES = ['edit', 'acquisition'];

function selectDraft(queue, userId, { clientId, type = 'find', kind, set } = {}) {
  const drafts = queue.getSnapshot().map((item) => item.draft);
  if (clientId) {
    return drafts.find((draft) => draft.clientId === clientId);
  }
  const waitingDraft =
    SINGLE_DRAFT_TYPES.includes(type) &&
    drafts.find((draft) => draft.type === type && draft.set.id === set.id);
  return waitingDraft || createDraft({ type, kind, userId, set });
}

/** Route params: `{kind?}` for a new find, `{clientId}` of a stored draft, or `{type, set}`. */
const LogFindScreen = ({ route }) => {
  const queue = useDraftQueue();
  // Captured once, so that a session that expires meanwhile does not unmount the form.
  const [user] = useState(useCurrentUser());
  const [draft] = useState(() => user && selectDraft(queue, user.id, route.params));

  if (!draft) {
    return (
      <Screen title="Log Find">
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing to edit"
          hint="This draft has already been uploaded."
        />
      </Screen>
    );
  }
  return <FindForm draft={draft} homeCountry={user.homeCountry} />;
};

export default LogFindScreen;
