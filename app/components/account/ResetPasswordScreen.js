import { requestResetCode } from '../../service/accounts.js';
import AuthLayout from './AuthLayout.js';
import CodeRequestForm from './CodeRequestForm.js';
import { useCodeSender } from './useCodeSender.js';

const ResetPasswordScreen = ({ navigation, route }) => {
  const sendCode = useCodeSender(requestResetCode);

  const openCodeScreen = (email) => navigation.navigate('NewPassword', { email });

  const handleSendCode = async (email) => {
    await sendCode(email);
    // A response can arrive after the user has left.
    if (navigation.isFocused()) {
      openCodeScreen(email);
    }
  };

  return (
    <AuthLayout
      title="Reset your password"
      subtitle="Enter your account's email and we'll send you a code."
    >
      <CodeRequestForm
        initialEmail={route.params.email}
        onSendCode={handleSendCode}
        onEnterCode={openCodeScreen}
      />
    </AuthLayout>
  );
};

export default ResetPasswordScreen;
