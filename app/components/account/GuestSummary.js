import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { selectSessionEnding } from '../../store/sessionSlice.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Logo from '../ui/Logo.js';
import Text from '../ui/Text.js';

const ACCOUNT_BENEFITS =
  'With a free account you can keep favorites, get alerts, log finds and message collectors.';

const GuestSummary = () => {
  const { tw } = useTheme();
  const runSignedIn = useSignInGate();
  const ending = useSelector(selectSessionEnding);

  return (
    <Card style={tw`gap-4 pt-6`}>
      <View style={tw`items-center gap-1`}>
        <Logo size={56} />
        <Text role="heading" variant="heading" style={tw`pt-2 text-center`}>
          You're browsing as a guest
        </Text>
        <Text color="secondary" style={tw`text-center`}>
          {ending?.message ?? ACCOUNT_BENEFITS}
        </Text>
      </View>
      <Button label="Sign in or sign up" onPress={() => runSignedIn()} />
    </Card>
  );
};

export default GuestSummary;
