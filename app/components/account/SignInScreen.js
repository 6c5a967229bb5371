import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import Button from '../ui/Button.js';
import Text from '../ui/Text.js';
import AuthLayout from './AuthLayout.js';
import PasskeySignIn from './PasskeySignIn.js';
import SignInForm from './SignInForm.js';
import SignUpForm from './SignUpForm.js';
import { useCompleteSignIn } from './useCompleteSignIn.js';

const SIGN_IN_TEXT = {
  greeting: 'Welcome to',
  subtitle: 'Sign in to save favorites, log finds and talk to other collectors.',
  togglePrompt: 'New to Scanline Scout?',
  toggleLabel: 'Sign up',
};
const EXPIRED_SESSION_TEXT = {
  ...SIGN_IN_TEXT,
  subtitle: "You've been signed out. Sign in again to pick up where you left off.",
};
const SIGN_UP_TEXT = {
  greeting: 'Join',
  subtitle: 'A free account keeps your favorites, finds and collection.',
  togglePrompt: 'Already have an account?',
  toggleLabel: 'Sign in',
};

const SignInScreen = () => {
  const { tw } = useTheme();
  const completeSignIn = useCompleteSignIn();
  // The screen opens for a signed-in user only when the server has refused their token.
  const [hasSessionExpired] = useState(useCurrentUser() !== null);
  const [isSigningUp, setIsSigningUp] = useState(false);
  const signInText = hasSessionExpired ? EXPIRED_SESSION_TEXT : SIGN_IN_TEXT;
  const { greeting, subtitle, togglePrompt, toggleLabel } = isSigningUp ? SIGN_UP_TEXT : signInText;
  const title = (
    <>
      {greeting}{' '}
      <Text variant="title" color="accent">
        Scanline&nbsp;Scout
      </Text>
    </>
  );

  return (
    <AuthLayout title={title} subtitle={subtitle} backIcon="close" backLabel="Close">
      {isSigningUp ? (
        <SignUpForm onSignedIn={completeSignIn} />
      ) : (
        <>
          <PasskeySignIn onSignedIn={completeSignIn} />
          <SignInForm onSignedIn={completeSignIn} />
        </>
      )}
      <View style={tw`flex-row flex-wrap items-center justify-center`}>
        <Text color="secondary">{togglePrompt}</Text>
        <Button
          label={toggleLabel}
          variant="text"
          isCompact
          onPress={() => setIsSigningUp(!isSigningUp)}
          style={tw`px-2`}
        />
      </View>
    </AuthLayout>
  );
};

export default SignInScreen;
