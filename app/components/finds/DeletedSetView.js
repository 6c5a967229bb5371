import { convertPurchaseToFind } from '../../service/drafts/draft.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import { useSaveDraft } from './useSaveDraft.js';

/** Offers to keep `draft`, the purchase of a set that was deleted meanwhile, as a find. */
const DeletedSetView = ({ draft, onSaved }) => {
  const { saveDraft } = useSaveDraft(onSaved);

  return (
    <Screen title="Add to collection" subtitle={draft.set.title} isScrollable>
      <EmptyState
        icon="albums-outline"
        title="That find was deleted"
        hint="You can keep your purchase, with its photos and notes, as a find of your own. It starts as Only me."
        actionLabel="Keep as my find"
        onAction={() => saveDraft(convertPurchaseToFind(draft))}
      />
    </Screen>
  );
};

export default DeletedSetView;
