import { passwordChangeSchema } from '@scanline-scout/common/schemas/accounts.js';
import { useToast } from '../../context/ToastContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { changePassword } from '../../service/accounts.js';
import { createSubmitHandler } from '../../utils/forms.js';
import FormField from '../ui/FormField.js';
import Screen from '../ui/Screen.js';
import Text from '../ui/Text.js';
import SubmitSection from './SubmitSection.js';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
  getForgottenPasswordHint,
  getNextFieldProps,
} from './inputProps.js';

const ChangePasswordScreen = ({ navigation }) => {
  const showToast = useToast();
  const user = useCurrentUser();
  const form = useJoiForm(passwordChangeSchema, {
    defaultValues: { password: '', newPassword: '' },
  });

  const handleSubmit = createSubmitHandler(form, async (passwords) => {
    await changePassword(passwords);
    showToast('Password changed.');
    navigation.popTo('Tabs');
  });

  return (
    <Screen title="Change password" isScrollable>
      <Text color="secondary">
        This signs you out on your other phones. Your passkeys keep working.
      </Text>
      <FormField
        control={form.control}
        name="password"
        label="Current password"
        hint={getForgottenPasswordHint(user)}
        {...CURRENT_PASSWORD_INPUT_PROPS}
        {...getNextFieldProps(form, 'newPassword')}
      />
      <FormField
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={handleSubmit}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <SubmitSection control={form.control} label="Save password" onSubmit={handleSubmit} />
    </Screen>
  );
};

export default ChangePasswordScreen;
