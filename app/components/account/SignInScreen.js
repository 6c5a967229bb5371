import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { selectSessionEnding } from '../../store/sessionSlice.js';
import Button from '../ui/Button.js';
import Text from '../ui/Text.js';
import AuthLayout from './AuthLayout.js';
import PasskeyReview from './PasskeyReview.js';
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
const SIGN_UP_TEXT = {
  greeting: 'Join',
  subtitle: 'A free account keeps your favorites, finds and collection.',
  togglePrompt: 'Already have an account?',
  toggleLabel: 'Sign in',
};

const SignInScreen = ({ route }) => {
  const { tw } = useTheme();
  const completeSignIn = useCompleteSignIn();
  // A sign-in clears the ending while this screen is still closing.
  const [ending] = useState(useSelector(selectSessionEnding));
  const [isSigningUp, setIsSigningUp] = useState(false);
  const signInText = ending ? { ...SIGN_IN_TEXT, subtitle: ending.message } : SIGN_IN_TEXT;
  const { greeting, subtitle, togglePrompt, toggleLabel } = isSigningUp ? SIGN_UP_TEXT : signInText;
  const title = (
    <>
      {greeting}{' '}
      <Text variant="title" color="accent">
        Scanline&nbsp;Scout
      </Text>
    </>
  );

  if (route.params?.shouldReviewPasskeys) {
    return <PasskeyReview />;
  }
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
