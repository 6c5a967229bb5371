import { useNavigation } from '@react-navigation/native';
import FormScreen from '../ui/FormScreen.js';
import Text from '../ui/Text.js';
import PasskeyList from './PasskeyList.js';

/** Follows a password reset, which keeps every passkey, including one that an intruder added. */
const PasskeyReview = () => {
  const navigation = useNavigation();

  return (
    <FormScreen
      title="Review your passkeys"
      isGrouped
      submitLabel="Done"
      submitVariant="primary"
      onSubmit={() => navigation.goBack()}
    >
      <Text color="secondary">
        A passkey signs in without your new password. Remove any that you don't recognize.
      </Text>
      <PasskeyList emptyTitle="No passkeys left" emptyHint="Only your new password signs in." />
    </FormScreen>
  );
};

export default PasskeyReview;
