import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { useDevice } from '../../context/DeviceContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { ApiError } from '../../service/apiClient.js';
import { signInWithPasskey } from '../../service/passkeys.js';
import Button from '../ui/Button.js';
import Notice from '../ui/Notice.js';
import Text from '../ui/Text.js';

const DEVICE_ERROR_MESSAGE = "We couldn't use a passkey on this phone. Sign in with your password.";

const PasskeySignIn = ({ onSignedIn }) => {
  const { tw } = useTheme();
  const { passkeys } = useDevice();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => signInWithPasskey(passkeys),
    onSuccess: (session) => session && onSignedIn(session),
  });

  if (!passkeys.isSupported()) {
    return null;
  }
  return (
    <>
      <Button
        label="Sign in with a passkey"
        icon="finger-print"
        variant="soft"
        isLoading={isPending}
        onPress={() => mutate()}
      />
      {error && (
        <Notice message={error instanceof ApiError ? error.message : DEVICE_ERROR_MESSAGE} />
      )}
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`h-px flex-1 bg-border`} />
        <Text variant="small" color="secondary">
          or
        </Text>
        <View style={tw`h-px flex-1 bg-border`} />
      </View>
    </>
  );
};

export default PasskeySignIn;
