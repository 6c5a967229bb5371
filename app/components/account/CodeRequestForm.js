import { codeRequestSchema } from '@scanline-scout/common/schemas/accounts.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { createSubmitHandler } from '../../utils/forms.js';
import Button from '../ui/Button.js';
import FormField from '../ui/FormField.js';
import SubmitSection from './SubmitSection.js';
import { EMAIL_INPUT_PROPS } from './inputProps.js';

/** Asks for an email address, and passes it to `onSendCode` or, for an earlier code, `onEnterCode`. */
const CodeRequestForm = ({ label = 'Email', initialEmail = '', onSendCode, onEnterCode }) => {
  const form = useJoiForm(codeRequestSchema, { defaultValues: { email: initialEmail } });
  const handleSubmit = createSubmitHandler(form, ({ email }) => onSendCode(email));
  const handleEnterCode = createSubmitHandler(form, ({ email }) => onEnterCode(email));

  return (
    <>
      <FormField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={handleSubmit}
        {...EMAIL_INPUT_PROPS}
        label={label}
      />
      <SubmitSection control={form.control} label="Send code" onSubmit={handleSubmit} />
      <Button label="I already have a code" variant="text" isCompact onPress={handleEnterCode} />
    </>
  );
};

export default CodeRequestForm;
