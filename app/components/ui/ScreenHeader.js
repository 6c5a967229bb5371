import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';
import IconButton from './IconButton.js';
import Text from './Text.js';

const ScreenHeader = ({ title, subtitle, actions, isTab = false }) => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[tw`border-b border-border bg-card`, { paddingTop: top }]}>
      <View
        style={tw.style('min-h-14 flex-row items-center gap-1 py-1 pr-2', isTab ? 'pl-4' : 'pl-1')}
      >
        {!isTab && (
          <IconButton
            icon="arrow-back"
            label="Back"
            iconSize={24}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={tw`flex-1`}>
          {Boolean(title) && (
            <Text
              role="heading"
              variant={isTab ? 'title' : 'subheading'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
};

export default ScreenHeader;
