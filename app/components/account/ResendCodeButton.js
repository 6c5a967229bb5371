import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../context/ToastContext.js';
import { applyServerError } from '../../utils/forms.js';
import Button from '../ui/Button.js';
import ReauthenticationDialog from './ReauthenticationDialog.js';
import { useCodeSender } from './useCodeSender.js';
import { useReauthentication } from './useReauthentication.js';

/** Requests a new code for `email`, and clears the `code` field of `form`. */
const ResendCodeButton = ({ form, email, requestCode }) => {
  const showToast = useToast();
  const sendCode = useCodeSender(requestCode);
  const { runWithRecentSignIn, prompt } = useReauthentication();

  const resendCode = async () => {
    await sendCode(email);
    form.resetField('code');
    form.clearErrors('root');
    showToast('A new code is on its way.');
  };

  const { mutate, isPending } = useMutation({
    mutationFn: () => runWithRecentSignIn(resendCode),
    onError: (error) => applyServerError(form, error),
  });

  return (
    <>
      <Button
        label="Send a new code"
        variant="text"
        isCompact
        isLoading={isPending}
        onPress={() => mutate()}
      />
      {prompt && <ReauthenticationDialog {...prompt} />}
    </>
  );
};

export default ResendCodeButton;
