import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../../context/DeviceContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useToast } from '../../context/ToastContext.js';
import { queueRevocation } from '../../service/session/tokenRevocation.js';
import { clearSession, selectToken } from '../../store/sessionSlice.js';
import Button from '../ui/Button.js';
import DeleteAccountButton from './DeleteAccountButton.js';

const AccountActions = () => {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { secureStore } = useDevice();
  const token = useSelector(selectToken);

  const handleSignOut = async () => {
    await queueRevocation(secureStore, token);
    dispatch(clearSession());
    showToast("You're signed out.");
  };

  return (
    <View style={tw`gap-2 pt-2`}>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="dangerSoft"
        onPress={handleSignOut}
      />
      <DeleteAccountButton />
    </View>
  );
};

export default AccountActions;
