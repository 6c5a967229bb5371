import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { deleteAccount } from '../../service/accounts.js';
import { setSessionEnding } from '../../store/sessionSlice.js';
import Dialog from '../ui/Dialog.js';
import SwitchRow from '../ui/SwitchRow.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import ReauthenticationDialog from './ReauthenticationDialog.js';
import { useReauthentication } from './useReauthentication.js';

const DELETION_MESSAGE =
  'This permanently deletes your profile, messages, favorites, saved searches, drafts, ' +
  'collection and private sets. Public sets you logged and your catalog edits stay, without your name.';
const DELETION_ENDING = { reason: 'account_deleted', message: 'Your account has been deleted.' };

const DeleteAccountButton = () => {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const showErrorToast = useErrorToast();
  const { runWithRecentSignIn, prompt } = useReauthentication();
  const [dialogState, setDialogState] = useState('closed');
  const [shouldDeleteContent, setShouldDeleteContent] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      runWithRecentSignIn(async () => {
        await deleteAccount({ deleteContent: shouldDeleteContent });
        dispatch(setSessionEnding(DELETION_ENDING));
      }),
    onError: showErrorToast,
  });

  const closeDialog = () => setDialogState('closed');

  return (
    <>
      <Touchable
        disabled={isPending}
        onPress={() => setDialogState('open')}
        style={tw`min-h-11 justify-center self-center px-4`}
      >
        <Text variant="small" weight="medium" color="danger">
          {isPending ? 'Deleting account…' : 'Delete account'}
        </Text>
      </Touchable>
      <Dialog
        isVisible={dialogState === 'open'}
        onClose={closeDialog}
        // The request can open the next dialog.
        onClosed={() => dialogState === 'confirmed' && mutate()}
        icon="trash-outline"
        tone="danger"
        title="Delete your account?"
        message={DELETION_MESSAGE}
        actions={[
          { label: 'Cancel', variant: 'secondary', onPress: closeDialog },
          { label: 'Delete', variant: 'danger', onPress: () => setDialogState('confirmed') },
        ]}
      >
        <SwitchRow
          label="Also delete my photos and comments"
          description="Otherwise they stay, without your name"
          isOn={shouldDeleteContent}
          onToggle={setShouldDeleteContent}
        />
      </Dialog>
      {prompt && <ReauthenticationDialog {...prompt} />}
    </>
  );
};

export default DeleteAccountButton;
