import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { requestEmailChange } from '../../service/accounts.js';
import Screen from '../ui/Screen.js';
import Text from '../ui/Text.js';
import CodeRequestForm from './CodeRequestForm.js';
import ReauthenticationDialog from './ReauthenticationDialog.js';
import { useCodeSender } from './useCodeSender.js';
import { useReauthentication } from './useReauthentication.js';

const ChangeEmailScreen = ({ navigation }) => {
  const user = useCurrentUser();
  const sendCode = useCodeSender(requestEmailChange);
  const { runWithRecentSignIn, prompt } = useReauthentication();

  const openCodeScreen = (email) => navigation.navigate('ConfirmEmail', { email });

  const handleSendCode = (email) =>
    runWithRecentSignIn(async () => {
      await sendCode(email);
      openCodeScreen(email);
    });

  return (
    <Screen title="Change email" isScrollable>
      <Text color="secondary">
        We'll send a code to the new address. Until you enter it, your account keeps {user?.email}.
      </Text>
      <CodeRequestForm label="New email" onSendCode={handleSendCode} onEnterCode={openCodeScreen} />
      {prompt && <ReauthenticationDialog {...prompt} />}
    </Screen>
  );
};

export default ChangeEmailScreen;
