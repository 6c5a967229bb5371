import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../../context/ToastContext.js';
import {
  clearSession,
  closeStackScreens,
  selectIsSignedIn,
  selectSessionEnding,
} from '../../store/sessionSlice.js';
import { useDraftQueue } from '../finds/DraftQueueContext.js';

/** Tells the user why their session has ended, and removes a deleted account's drafts. */
const SessionEndHandler = () => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const draftQueue = useDraftQueue();
  const ending = useSelector(selectSessionEnding);
  const isSignedIn = useSelector(selectIsSignedIn);

  useEffect(() => {
    if (isSignedIn && ending?.reason === 'account_deleted') {
      // The session is cleared last, so that the next launch repeats an interrupted removal.
      draftQueue.deleteDrafts().finally(() => {
        dispatch(closeStackScreens());
        dispatch(clearSession());
      });
    }
  }, [dispatch, draftQueue, ending, isSignedIn]);

  useEffect(() => {
    if (ending && !isSignedIn) {
      showToast(ending.message, { tone: 'warning' });
    }
  }, [ending, isSignedIn, showToast]);

  return null;
};

export default SessionEndHandler;
