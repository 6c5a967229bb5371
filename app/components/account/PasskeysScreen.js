import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext.js';
import { ApiError } from '../../service/apiClient.js';
import { PASSKEYS_QUERY, createPasskeyRegistrar } from '../../service/passkeys.js';
import FormScreen from '../ui/FormScreen.js';
import Notice from '../ui/Notice.js';
import PasskeyList from './PasskeyList.js';
import ReauthenticationDialog from './ReauthenticationDialog.js';
import { useReauthentication } from './useReauthentication.js';

const DEVICE_ERROR_MESSAGE =
  "We couldn't add a passkey. This phone may already have one, or may need a screen lock.";

const PasskeysScreen = () => {
  const queryClient = useQueryClient();
  const { passkeys: authenticator } = useDevice();
  const { runWithRecentSignIn, prompt } = useReauthentication();
  const [registerPasskey] = useState(() => createPasskeyRegistrar(authenticator));
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => runWithRecentSignIn(registerPasskey),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY.queryKey }),
  });
  const isSupported = authenticator.isSupported();

  return (
    <FormScreen
      title="Passkeys"
      isGrouped
      submitLabel="Add a passkey"
      submitVariant="primary"
      onSubmit={mutate}
      isSubmitting={isPending}
      isSubmitDisabled={!isSupported}
      error={error && (error instanceof ApiError ? error.message : DEVICE_ERROR_MESSAGE)}
    >
      {!isSupported && <Notice tone="warning" message="This phone doesn't support passkeys." />}
      <PasskeyList
        emptyTitle="No passkeys yet"
        emptyHint="With a passkey, your fingerprint, face or screen lock signs you in. There's nothing to type."
      />
      {prompt && <ReauthenticationDialog {...prompt} />}
    </FormScreen>
  );
};

export default PasskeysScreen;
