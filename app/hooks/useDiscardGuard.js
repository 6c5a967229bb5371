import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm } from '../context/ConfirmContext.js';

const DISCARD_PROMPT = {
  icon: 'trash-outline',
  title: 'Discard changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks for confirmation before the screen closes while `isDirty`, and then calls `onDiscard`.
 * Returns `allowLeaving()`, which disables the prompt after a successful save.
 */
export function useDiscardGuard(isDirty, onDiscard) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else if (await confirm(DISCARD_PROMPT)) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
