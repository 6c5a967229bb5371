import { signUpSchema } from '@scanline-scout/common/schemas/accounts.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { signUp } from '../../service/accounts.js';
import { createSubmitHandler } from '../../utils/forms.js';
import FormField from '../ui/FormField.js';
import LegalConsent from './LegalConsent.js';
import SubmitSection from './SubmitSection.js';
import {
  EMAIL_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
  VERBATIM_INPUT_PROPS,
  getNextFieldProps,
} from './inputProps.js';

const SignUpForm = ({ onSignedIn }) => {
  const form = useJoiForm(signUpSchema, {
    defaultValues: { email: '', username: '', password: '' },
  });

  const handleSubmit = createSubmitHandler(form, async (details) => {
    onSignedIn(await signUp(details));
  });

  return (
    <>
      <FormField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        {...getNextFieldProps(form, 'username')}
      />
      <FormField
        control={form.control}
        name="username"
        label="Username"
        hint="Shown to others. Letters, numbers and underscores."
        autoComplete="username"
        {...VERBATIM_INPUT_PROPS}
        {...getNextFieldProps(form, 'password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={handleSubmit}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <SubmitSection control={form.control} label="Create account" onSubmit={handleSubmit} />
      <LegalConsent />
    </>
  );
};

export default SignUpForm;
