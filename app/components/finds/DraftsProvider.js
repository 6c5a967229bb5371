import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../../context/DeviceContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { createDraftQueue } from '../../service/drafts/draftQueue.js';
import { invalidateFinds } from '../../service/finds.js';
import { cacheSet } from '../../service/sets.js';
import { selectToken } from '../../store/sessionSlice.js';
import { DraftQueueContext } from './DraftQueueContext.js';
import { describeDraft } from './draftText.js';
import { useUnfinishedFormOffer } from './useUnfinishedFormOffer.js';

const KNOWN_LINK_MESSAGE = 'That listing is already here. Any notes and photos were added to it.';

/** Provides the draft queue, and runs it on launch, sign-in, reconnect and app focus. */
const DraftsProvider = ({ children }) => {
  const { storage, files, crashReports } = useDevice();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const token = useSelector(selectToken);
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();

  const handleResult = (draft, { status, set }) => {
    if (status === 'uploaded') {
      cacheSet(queryClient, set);
      showToast(set.isKnownLink ? KNOWN_LINK_MESSAGE : describeDraft(draft).uploadedMessage);
    }
    invalidateFinds(queryClient);
  };

  const [queue] = useState(() =>
    createDraftQueue({
      storage,
      files,
      onResult: handleResult,
      onError: (error) => crashReports.recordError(error),
    }),
  );

  useEffect(() => {
    queue.setSession(userId ? { userId, token } : null);
  }, [queue, token, userId]);

  useEffect(() => () => queue.setSession(null), [queue]);

  useEffect(() => {
    queue.setOnline(isOnline);
  }, [isOnline, queue]);

  useEffect(() => focusManager.subscribe((isFocused) => isFocused && queue.retryNow()), [queue]);

  useUnfinishedFormOffer(queue, userId);

  return <DraftQueueContext value={queue}>{children}</DraftQueueContext>;
};

export default DraftsProvider;
