import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext.js';
import IconButton from '../ui/IconButton.js';
import Logo from '../ui/Logo.js';
import Screen from '../ui/Screen.js';
import Text from '../ui/Text.js';

/** The centered column that the sign-in, sign-up and password reset forms share. */
const AuthLayout = ({ title, subtitle, backIcon = 'arrow-back', backLabel = 'Back', children }) => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  const header = (
    <View style={[tw`px-1`, { paddingTop: top + 6 }]}>
      <IconButton
        icon={backIcon}
        label={backLabel}
        iconSize={26}
        onPress={() => navigation.goBack()}
      />
    </View>
  );

  return (
    <Screen isScrollable header={header}>
      <View style={tw`w-full max-w-105 grow justify-center gap-4 self-center px-2 pb-6`}>
        <View style={tw`items-center gap-1 pb-2`}>
          <Logo size={56} />
          <Text role="heading" variant="title" style={tw`pt-3 text-center`}>
            {title}
          </Text>
          <Text color="secondary" style={tw`text-center`}>
            {subtitle}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
};

export default AuthLayout;
