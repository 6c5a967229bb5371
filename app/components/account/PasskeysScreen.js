import { useMutation, useQuery } from '@tanstack/react-query';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { ApiError } from '../../service/apiClient.js';
import { deletePasskey, fetchPasskeys, registerPasskey } from '../../service/passkeys.js';
import EmptyState from '../ui/EmptyState.js';
import FormScreen from '../ui/FormScreen.js';
import Notice from '../ui/Notice.js';
import QueryFallback from '../ui/QueryFallback.js';
import Section from '../ui/Section.js';
import PasskeyRow from './PasskeyRow.js';

const DEVICE_ERROR_MESSAGE =
  "We couldn't add a passkey. This phone may already have one, or may need a screen lock.";
const REMOVE_PROMPT = {
  icon: 'finger-print',
  title: 'Remove this passkey?',
  message: 'It will no longer sign you in. Your password still works.',
  confirmLabel: 'Remove',
};

const PasskeysScreen = () => {
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const { passkeys: authenticator } = useDevice();
  const query = useQuery({ queryKey: ['me', 'passkeys'], queryFn: fetchPasskeys, staleTime: 0 });
  const addMutation = useMutation({
    mutationFn: () => registerPasskey(authenticator),
    onSuccess: () => query.refetch(),
  });
  const removeMutation = useMutation({
    mutationFn: deletePasskey,
    onSuccess: () => query.refetch(),
    onError: showErrorToast,
  });
  const passkeys = query.data?.items;
  const isSupported = authenticator.isSupported();
  const { error } = addMutation;

  const handleRemove = async (passkey) => {
    if (await confirm(REMOVE_PROMPT)) {
      removeMutation.mutate(passkey.id);
    }
  };

  return (
    <FormScreen
      title="Passkeys"
      isGrouped
      submitLabel="Add a passkey"
      submitVariant="primary"
      onSubmit={addMutation.mutate}
      isSubmitting={addMutation.isPending}
      isSubmitDisabled={!isSupported}
      error={error && (error instanceof ApiError ? error.message : DEVICE_ERROR_MESSAGE)}
    >
      {!isSupported && <Notice tone="warning" message="This phone doesn't support passkeys." />}
      {!passkeys && <QueryFallback query={query} />}
      {passkeys?.length === 0 && (
        <EmptyState
          icon="finger-print"
          title="No passkeys yet"
          hint="With a passkey, your fingerprint, face or screen lock signs you in. There's nothing to type."
        />
      )}
      {passkeys?.length > 0 && (
        <Section title="Your passkeys">
          {passkeys.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} onRemove={handleRemove} />
          ))}
        </Section>
      )}
    </FormScreen>
  );
};

export default PasskeysScreen;
