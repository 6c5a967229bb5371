import { useState } from 'react';
import AuthLayout from './AuthLayout.js';
import NewPasswordForm from './NewPasswordForm.js';
import ResetRequestForm from './ResetRequestForm.js';
import { useCompleteSignIn } from './useCompleteSignIn.js';

const ResetPasswordScreen = ({ route }) => {
  const completeSignIn = useCompleteSignIn();
  const [recipient, setRecipient] = useState(null);

  if (!recipient) {
    return (
      <AuthLayout
        title="Reset your password"
        subtitle="Enter your account's email and we'll send you a code."
      >
        <ResetRequestForm initialEmail={route.params.email} onCodeSent={setRecipient} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title="Check your email"
      subtitle={`If ${recipient} has an account, we've sent it a code.`}
    >
      <NewPasswordForm email={recipient} onSignedIn={completeSignIn} />
    </AuthLayout>
  );
};

export default ResetPasswordScreen;
