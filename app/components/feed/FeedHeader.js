import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext.js';
import PlaceButton from '../filters/PlaceButton.js';
import Logo from '../ui/Logo.js';
import Text from '../ui/Text.js';

// Below this width, the location button needs the logo's space.
const MIN_WIDTH_WITH_LOGO = 360;

const FeedHeader = () => {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();

  return (
    <View style={[tw`bg-header`, { paddingTop: top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={tw`min-h-15 flex-row items-center gap-2.5 px-3 py-2`}>
        {width >= MIN_WIDTH_WITH_LOGO && <Logo size={38} isInverted />}
        <View>
          <Text
            role="heading"
            variant="mono"
            color="white"
            allowFontScaling={false}
            style={tw`text-[17px] tracking-[-0.5px]`}
          >
            Scanline Scout
          </Text>
          <Text variant="caption" color="white" allowFontScaling={false}>
            Find your next CRT
          </Text>
        </View>
        <View style={tw`flex-1 flex-row justify-end`}>
          <PlaceButton />
        </View>
      </View>
    </View>
  );
};

export default FeedHeader;
