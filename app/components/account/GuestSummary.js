import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Logo from '../ui/Logo.js';
import Text from '../ui/Text.js';

const GuestSummary = () => {
  const { tw } = useTheme();
  const runSignedIn = useSignInGate();

  return (
    <Card style={tw`gap-4 pt-6`}>
      <View style={tw`items-center gap-1`}>
        <Logo size={56} />
        <Text role="heading" variant="heading" style={tw`pt-2 text-center`}>
          You're browsing as a guest
        </Text>
        <Text color="secondary" style={tw`text-center`}>
          With a free account you can keep favorites, get alerts, log finds and message collectors.
        </Text>
      </View>
      <Button label="Sign in or sign up" onPress={() => runSignedIn()} />
    </Card>
  );
};

export default GuestSummary;
