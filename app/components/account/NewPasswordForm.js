import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  passwordResetSchema,
} from '@scanline-scout/common/schemas/accounts.js';
import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../context/ToastContext.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { requestResetCode, resetPassword } from '../../service/accounts.js';
import { applyServerError, createSubmitHandler } from '../../utils/forms.js';
import Button from '../ui/Button.js';
import FormField from '../ui/FormField.js';
import SubmitSection from './SubmitSection.js';
import { NEW_PASSWORD_INPUT_PROPS, getNextFieldProps } from './inputProps.js';

const NewPasswordForm = ({ email, onSignedIn }) => {
  const showToast = useToast();
  const form = useJoiForm(passwordResetSchema, {
    defaultValues: { email, code: '', password: '' },
  });
  const resendMutation = useMutation({
    mutationFn: () => requestResetCode(email),
    onSuccess: () => {
      form.resetField('code');
      showToast('A new code is on its way.');
    },
    onError: (error) => applyServerError(form, error),
  });

  const handleSubmit = createSubmitHandler(form, async (values) => {
    onSignedIn(await resetPassword(values));
    showToast('Password changed.');
  });

  return (
    <>
      <FormField
        control={form.control}
        name="code"
        label="Code"
        hint={`${RESET_CODE_LENGTH} digits, valid for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...getNextFieldProps(form, 'password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={handleSubmit}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <SubmitSection control={form.control} label="Change password" onSubmit={handleSubmit} />
      <Button
        label="Send a new code"
        variant="text"
        isCompact
        isLoading={resendMutation.isPending}
        onPress={() => resendMutation.mutate()}
      />
    </>
  );
};

export default NewPasswordForm;
