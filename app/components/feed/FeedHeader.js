import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import IconButton from '../ui/IconButton.js';
import Logo from '../ui/Logo.js';
import Text from '../ui/Text.js';
import PlaceButton from './PlaceButton.js';

const FeedHeader = () => {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const runSignedIn = useSignInGate();

  return (
    <View style={[tw`bg-header`, { paddingTop: top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={tw`h-14 flex-row items-center pl-3 pr-1`}>
        <Logo size={38} isInverted />
        <View style={tw`ml-2.5 h-14 flex-1 items-start`}>
          <Text
            role="heading"
            variant="mono"
            color="white"
            allowFontScaling={false}
            style={tw`absolute top-1.5 text-[17px] tracking-[-0.5px]`}
          >
            Scanline Scout
          </Text>
          {/* The button reaches over the name, so that it is tall enough for a thumb. */}
          <PlaceButton style={tw`h-14 pt-5`} />
        </View>
        <IconButton
          icon="book-outline"
          label="Catalog"
          color="white"
          onPress={() => navigation.navigate('Catalog')}
        />
        <IconButton
          icon="heart-outline"
          label="Favorites"
          color="white"
          onPress={() => runSignedIn(() => navigation.navigate('Favorites'))}
        />
      </View>
    </View>
  );
};

export default FeedHeader;
