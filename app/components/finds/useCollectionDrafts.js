import { useMemo } from 'react';
import { useQueueItems } from './DraftQueueContext.js';
import { describeDraft, describeUploadStatus } from './draftText.js';
import { usePhotoSources } from './usePhotoSources.js';

function addsToCollection({ draft: { type, set, fields, form } }) {
  const { kind } = form?.values ?? fields;
  return type === 'find' ? kind === 'bought' : type === 'acquisition' && !set.isInCollection;
}

/**
 * Returns `{clientId, title, photo, tag}` for each draft that will add a set to My Collection.
 * `photo` is for `Photo`, and `tag` holds the props of a `Tag` with the upload status.
 */
export function useCollectionDrafts() {
  const allItems = useQueueItems();
  const items = useMemo(() => allItems.filter(addsToCollection), [allItems]);
  const covers = useMemo(
    () => items.map(({ draft }) => describeDraft(draft).photos[0] ?? {}),
    [items],
  );
  const photos = usePhotoSources(covers);

  return items.map((item, index) => ({
    clientId: item.draft.clientId,
    title: describeDraft(item.draft).name,
    photo: photos[index],
    tag: describeUploadStatus(item),
  }));
}
