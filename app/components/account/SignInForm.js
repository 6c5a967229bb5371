import { useNavigation } from '@react-navigation/native';
import { signInSchema } from '@scanline-scout/common/schemas/accounts.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { signInWithPassword } from '../../service/accounts.js';
import { createSubmitHandler } from '../../utils/forms.js';
import Button from '../ui/Button.js';
import FormField from '../ui/FormField.js';
import SubmitSection from './SubmitSection.js';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  VERBATIM_INPUT_PROPS,
  getNextFieldProps,
} from './inputProps.js';

const SignInForm = ({ onSignedIn }) => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const form = useJoiForm(signInSchema, { defaultValues: { login: '', password: '' } });

  const handleSubmit = createSubmitHandler(form, async (credentials) => {
    onSignedIn(await signInWithPassword(credentials));
  });

  const openPasswordReset = () => {
    const login = form.getValues('login').trim();
    navigation.navigate('ResetPassword', { email: login.includes('@') ? login : '' });
  };

  return (
    <>
      <FormField
        control={form.control}
        name="login"
        label="Email or username"
        inputMode="email"
        autoComplete="username"
        {...VERBATIM_INPUT_PROPS}
        {...getNextFieldProps(form, 'password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={handleSubmit}
        {...CURRENT_PASSWORD_INPUT_PROPS}
      />
      <Button
        label="Forgot password?"
        variant="text"
        isCompact
        onPress={openPasswordReset}
        style={tw`-my-3 self-end px-0`}
      />
      <SubmitSection control={form.control} label="Sign in" onSubmit={handleSubmit} />
    </>
  );
};

export default SignInForm;
