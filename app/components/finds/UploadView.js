import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTheme } from '../../context/ThemeContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import Text from '../ui/Text.js';
import { useDraftQueue, useQueueItems } from './DraftQueueContext.js';
import UploadProgress from './UploadProgress.js';
import { describeDraft, describeUploadStatus } from './draftText.js';

function getDeferralMessage({ isSignedIn, isOnline, result }) {
  if (!isSignedIn) {
    return 'Saved as a draft. It will upload when you sign in again.';
  }
  if (!isOnline) {
    return "Saved as a draft. It will upload when you're back online.";
  }
  return result?.status === 'failed' ? "Saved as a draft. We'll keep trying to upload it." : null;
}

/** Follows the first upload attempt of a saved draft, then closes the screen or calls `onRefused`. */
const UploadView = ({ draft, onRefused }) => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const showToast = useToast();
  const queue = useDraftQueue();
  const item = useQueueItems().find((other) => other.draft.clientId === draft.clientId);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isSignedIn = useCurrentUser()?.id === draft.userId;
  const [result, setResult] = useState(null);
  const deferralMessage = getDeferralMessage({ isSignedIn, isOnline, result });
  // Navigating while Sign-in covers this screen would close Sign-in instead.
  const isFinished = isFocused && Boolean(result ?? deferralMessage);

  const handleFinish = useEffectEvent(() => {
    if (result?.status === 'refused') {
      onRefused(result.draft);
    } else if (result?.status === 'uploaded' && draft.type === 'find') {
      const { set } = result;
      navigation.dispatch(StackActions.replace('SetDetail', { setId: set.id, set }));
    } else {
      if (deferralMessage && result?.status !== 'uploaded') {
        showToast(deferralMessage);
      }
      navigation.goBack();
    }
  });

  useEffect(() => queue.watchDraft(draft.clientId, setResult), [draft.clientId, queue]);

  useEffect(() => {
    if (isFinished) {
      handleFinish();
    }
  }, [isFinished]);

  return (
    <Screen title={describeDraft(draft).formTitle} isScrollable>
      <EmptyState
        icon="cloud-upload-outline"
        title="Saved on this phone"
        hint="You don't have to wait. If the upload is interrupted, it picks up where it left off."
      >
        {item && (
          <>
            <UploadProgress draft={item.draft} style={tw`mt-4 w-56`} />
            <Text aria-live="polite" variant="small" weight="medium" color="accent">
              {describeUploadStatus(item).label}
            </Text>
          </>
        )}
        <Button
          label="Keep browsing"
          variant="secondary"
          onPress={() => navigation.goBack()}
          style={tw`mt-6`}
        />
      </EmptyState>
    </Screen>
  );
};

export default UploadView;
