import { useEffect, useState } from 'react';
import { createDraft, isPurchaseOfDeletedSet } from '../../service/drafts/draft.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import ConflictForm from './ConflictForm.js';
import DeletedSetView from './DeletedSetView.js';
import { useDraftQueue } from './DraftQueueContext.js';
import FindForm from './FindForm.js';
import UploadView from './UploadView.js';
import { extractLink } from './linkText.js';

// A second draft of these types would not show what the waiting one has changed.
const SINGLE_DRAFT_TYPES = ['edit', 'acquisition', 'entry'];

function selectDraft(queue, userId, params = {}) {
  const { clientId, sharedText, type = 'find', set, event, fields } = params;
  const drafts = queue.getSnapshot().map((item) => item.draft);
  if (clientId) {
    return drafts.find((draft) => draft.clientId === clientId);
  }
  if (sharedText !== undefined) {
    return createDraft({ type, userId, fields: { venue: 'online', url: extractLink(sharedText) } });
  }
  const waitingDraft =
    SINGLE_DRAFT_TYPES.includes(type) &&
    drafts.find(
      (draft) => draft.type === type && draft.set.id === set.id && draft.entry?.id === event?.id,
    );
  return waitingDraft || createDraft({ type, userId, set, event, fields });
}

/** Takes the draft that `params` name through its form, its upload, and any refusal. */
const DraftEditor = ({ userId, params }) => {
  const queue = useDraftQueue();
  const [draft, setDraft] = useState(() => selectDraft(queue, userId, params));
  const [savedDraft, setSavedDraft] = useState(null);

  useEffect(() => {
    if (draft && !savedDraft) {
      return queue.pauseDraft(draft.clientId);
    }
  }, [draft, queue, savedDraft]);

  const handleRefused = (refusedDraft) => {
    setDraft(refusedDraft);
    setSavedDraft(null);
  };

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
  if (savedDraft) {
    return <UploadView draft={savedDraft} onRefused={handleRefused} />;
  }
  if (draft.refusal?.conflicts) {
    return <ConflictForm draft={draft} onSaved={setSavedDraft} />;
  }
  if (isPurchaseOfDeletedSet(draft)) {
    return <DeletedSetView draft={draft} onSaved={setSavedDraft} />;
  }
  return <FindForm draft={draft} onSaved={setSavedDraft} />;
};

export default DraftEditor;
