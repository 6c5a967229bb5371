import { emailConfirmationSchema } from '@scanline-scout/common/schemas/accounts.js';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { confirmEmailChange, requestEmailChange } from '../../service/accounts.js';
import { updateUser } from '../../store/sessionSlice.js';
import { createSubmitHandler } from '../../utils/forms.js';
import FormField from '../ui/FormField.js';
import Screen from '../ui/Screen.js';
import Text from '../ui/Text.js';
import ResendCodeButton from './ResendCodeButton.js';
import SubmitSection from './SubmitSection.js';
import { CODE_INPUT_PROPS } from './inputProps.js';

const ConfirmEmailScreen = ({ navigation, route }) => {
  const { email } = route.params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const form = useJoiForm(emailConfirmationSchema, { defaultValues: { code: '' } });

  const handleSubmit = createSubmitHandler(form, async ({ code }) => {
    dispatch(updateUser(await confirmEmailChange(code)));
    showToast('Email changed.');
    navigation.popTo('Tabs');
  });

  return (
    <Screen title="Check your email" isScrollable>
      <Text color="secondary">Enter the code that we sent to {email}.</Text>
      <FormField
        control={form.control}
        name="code"
        enterKeyHint="done"
        onSubmitEditing={handleSubmit}
        {...CODE_INPUT_PROPS}
      />
      <SubmitSection control={form.control} label="Confirm email" onSubmit={handleSubmit} />
      <ResendCodeButton form={form} email={email} requestCode={requestEmailChange} />
    </Screen>
  );
};

export default ConfirmEmailScreen;
