import { passwordResetSchema } from '@scanline-scout/common/schemas/accounts.js';
import { useToast } from '../../context/ToastContext.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { requestResetCode, resetPassword } from '../../service/accounts.js';
import { createSubmitHandler } from '../../utils/forms.js';
import FormField from '../ui/FormField.js';
import AuthLayout from './AuthLayout.js';
import ResendCodeButton from './ResendCodeButton.js';
import SubmitSection from './SubmitSection.js';
import { CODE_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS, getNextFieldProps } from './inputProps.js';
import { useCompleteSignIn } from './useCompleteSignIn.js';

const NewPasswordScreen = ({ route }) => {
  const { email } = route.params;
  const showToast = useToast();
  const completeSignIn = useCompleteSignIn();
  const form = useJoiForm(passwordResetSchema, {
    defaultValues: { email, code: '', password: '' },
  });

  const handleSubmit = createSubmitHandler(form, async (values) => {
    const { passkeyCount, ...session } = await resetPassword(values);
    completeSignIn(session, { shouldReviewPasskeys: passkeyCount > 0 });
    showToast('Password changed.');
  });

  return (
    <AuthLayout
      title="Check your email"
      subtitle={`If ${email} has an account, we've sent it a code.`}
    >
      <FormField
        control={form.control}
        name="code"
        {...CODE_INPUT_PROPS}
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
      <ResendCodeButton form={form} email={email} requestCode={requestResetCode} />
    </AuthLayout>
  );
};

export default NewPasswordScreen;
