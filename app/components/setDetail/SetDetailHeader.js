import { useNavigation } from '@react-navigation/native';
import { Animated, View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';
import { isPublicSet } from '../../utils/setStatus.js';
import FavoriteButton from '../sets/FavoriteButton.js';
import IconButton from '../ui/IconButton.js';
import Text from '../ui/Text.js';
import SetMenu from './SetMenu.js';
import ShareButton from './ShareButton.js';

const HEADER_HEIGHT = 56;

/** Floats over the gallery, and fades in a title bar as `scrollOffset` passes `galleryHeight`. */
const SetDetailHeader = ({ set, scrollOffset, galleryHeight }) => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const opacity = scrollOffset.interpolate({
    inputRange: [galleryHeight - 2 * HEADER_HEIGHT, galleryHeight - HEADER_HEIGHT],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <View
      pointerEvents="box-none"
      style={[
        tw`absolute inset-x-0 top-0 z-10 flex-row items-center gap-1 px-2`,
        { height: HEADER_HEIGHT },
      ]}
    >
      <Animated.View
        aria-hidden
        pointerEvents="none"
        style={[
          tw`absolute inset-0 justify-center border-b border-border bg-card pl-15 pr-39`,
          { opacity },
        ]}
      >
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {set.title}
        </Text>
      </Animated.View>
      <IconButton
        icon="arrow-back"
        label="Back"
        variant="floating"
        onPress={() => navigation.goBack()}
        style={tw`mr-auto`}
      />
      {isPublicSet(set) && (
        <>
          <ShareButton set={set} />
          {set.visibility !== 'unlisted' && <FavoriteButton set={set} size={40} />}
          <SetMenu set={set} />
        </>
      )}
    </View>
  );
};

export default SetDetailHeader;
