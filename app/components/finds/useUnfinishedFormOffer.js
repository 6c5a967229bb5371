import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useConfirm } from '../../context/ConfirmContext.js';

const OFFER_PROMPT = {
  tone: 'accent',
  icon: 'create-outline',
  title: 'Pick up where you left off?',
  message: 'The app closed before you saved. What you entered is still here, under Drafts.',
  cancelLabel: 'Later',
  confirmLabel: 'Continue',
};

/** At launch and sign-in, offers the newest form that `userId` neither saved nor discarded. */
export function useUnfinishedFormOffer(queue, userId) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  const offerForm = useEffectEvent(async () => {
    await queue.waitUntilLoaded();
    const item = queue.getSnapshot().findLast(({ status }) => status === 'unfinished');
    if (item && (await confirm(OFFER_PROMPT))) {
      navigation.dispatch(StackActions.push('LogFind', { clientId: item.draft.clientId }));
    }
  });

  useEffect(() => {
    if (userId) {
      offerForm();
    }
  }, [userId]);
}
