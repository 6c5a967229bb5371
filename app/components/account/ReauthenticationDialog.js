import { passwordConfirmationSchema } from '@scanline-scout/common/schemas/accounts.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { reauthenticate } from '../../service/accounts.js';
import { ApiError } from '../../service/apiClient.js';
import { PASSKEYS_QUERY, reauthenticateWithPasskey } from '../../service/passkeys.js';
import { createSubmitHandler } from '../../utils/forms.js';
import Button from '../ui/Button.js';
import Dialog from '../ui/Dialog.js';
import FormField from '../ui/FormField.js';
import Notice from '../ui/Notice.js';
import { CURRENT_PASSWORD_INPUT_PROPS, getForgottenPasswordHint } from './inputProps.js';

const DEVICE_ERROR_MESSAGE = "We couldn't use a passkey on this phone. Enter your password.";

/** Asks for the password or a passkey. Calls `onResult(isConfirmed)` once it has closed. */
const ReauthenticationDialog = ({ onResult }) => {
  const { passkeys: authenticator } = useDevice();
  const user = useCurrentUser();
  const [isConfirmed, setIsConfirmed] = useState(null);
  const form = useJoiForm(passwordConfirmationSchema, { defaultValues: { password: '' } });
  const passkeys = useQuery(PASSKEYS_QUERY).data?.items ?? [];
  const passkeyMutation = useMutation({
    mutationFn: () => reauthenticateWithPasskey(authenticator, passkeys),
    onSuccess: (isVerified) => isVerified && setIsConfirmed(true),
    onError: (error) => {
      const message = error instanceof ApiError ? error.message : DEVICE_ERROR_MESSAGE;
      form.setError('root', { message });
    },
  });

  const handleSubmit = createSubmitHandler(form, async ({ password }) => {
    await reauthenticate({ password });
    setIsConfirmed(true);
  });
  const handleCancel = () => setIsConfirmed(false);

  return (
    <Dialog
      isVisible={isConfirmed === null}
      onClose={handleCancel}
      onClosed={() => onResult(isConfirmed)}
      icon="lock-closed-outline"
      title="Confirm it's you"
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: handleCancel },
        { label: 'Confirm', isLoading: form.formState.isSubmitting, onPress: handleSubmit },
      ]}
    >
      {passkeys.length > 0 && authenticator.isSupported() && (
        <Button
          label="Use a passkey"
          icon="finger-print"
          variant="soft"
          isLoading={passkeyMutation.isPending}
          onPress={() => passkeyMutation.mutate()}
        />
      )}
      <FormField
        control={form.control}
        name="password"
        label="Password"
        hint={getForgottenPasswordHint(user)}
        enterKeyHint="go"
        onSubmitEditing={handleSubmit}
        {...CURRENT_PASSWORD_INPUT_PROPS}
      />
      <Notice message={form.formState.errors.root?.message} />
    </Dialog>
  );
};

export default ReauthenticationDialog;
