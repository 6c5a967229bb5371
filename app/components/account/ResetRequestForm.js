import { resetRequestSchema } from '@scanline-scout/common/schemas/accounts.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { requestResetCode } from '../../service/accounts.js';
import { createSubmitHandler } from '../../utils/forms.js';
import FormField from '../ui/FormField.js';
import SubmitSection from './SubmitSection.js';
import { EMAIL_INPUT_PROPS } from './inputProps.js';

const ResetRequestForm = ({ initialEmail, onCodeSent }) => {
  const form = useJoiForm(resetRequestSchema, { defaultValues: { email: initialEmail } });

  const handleSubmit = createSubmitHandler(form, async ({ email }) => {
    await requestResetCode(email);
    onCodeSent(email);
  });

  return (
    <>
      <FormField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={handleSubmit}
        {...EMAIL_INPUT_PROPS}
      />
      <SubmitSection control={form.control} label="Send code" onSubmit={handleSubmit} />
    </>
  );
};

export default ResetRequestForm;
