import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { deleteAccount } from '../../service/accounts.js';
import { queueRevocation } from '../../service/session/tokenRevocation.js';
import { clearSession, selectToken } from '../../store/sessionSlice.js';
import { useDraftQueue } from '../finds/DraftQueueContext.js';
import Button from '../ui/Button.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

const DELETE_PROMPT = {
  icon: 'trash-outline',
  title: 'Delete your account?',
  message:
    'This permanently deletes your profile, messages, favorites, saved searches, drafts and ' +
    'collection. Sets you logged, their photos, your comments and your catalog edits stay, ' +
    'without your name.',
  confirmLabel: 'Delete',
};

const AccountActions = () => {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { secureStore } = useDevice();
  const draftQueue = useDraftQueue();
  const token = useSelector(selectToken);
  const deleteMutation = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      draftQueue.deleteDrafts();
      dispatch(clearSession());
      showToast('Your account has been deleted.');
    },
    onError: showErrorToast,
  });

  const handleSignOut = async () => {
    await queueRevocation(secureStore, token);
    dispatch(clearSession());
    showToast("You're signed out.");
  };

  const handleDelete = async () => {
    if (await confirm(DELETE_PROMPT)) {
      deleteMutation.mutate();
    }
  };

  return (
    <View style={tw`gap-2 pt-2`}>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="dangerSoft"
        onPress={handleSignOut}
      />
      <Touchable
        disabled={deleteMutation.isPending}
        onPress={handleDelete}
        style={tw`min-h-11 justify-center self-center px-4`}
      >
        <Text variant="small" weight="medium" color="danger">
          {deleteMutation.isPending ? 'Deleting account…' : 'Delete account'}
        </Text>
      </Touchable>
    </View>
  );
};

export default AccountActions;
