import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BOTTOM_BAR_HEIGHT,
  BOTTOM_BAR_MARGIN,
  BOTTOM_BAR_OVERHANG,
  MAX_BAR_FONT_SCALE,
} from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { useUnreadCount } from '../messages/useUnreadCount.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import BottomBarTab from './BottomBarTab.js';

const BottomBar = ({ state, navigation }) => {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const runSignedIn = useSignInGate();
  const unreadCount = useUnreadCount();

  const bottomMargin = Math.max(bottom, BOTTOM_BAR_MARGIN);

  const selectTab = (route) => {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  };

  const tabs = state.routes.map((route, index) => (
    <BottomBarTab
      key={route.key}
      name={route.name}
      isSelected={index === state.index}
      unreadCount={route.name === 'Inbox' ? unreadCount : 0}
      onPress={() => selectTab(route)}
    />
  ));

  return (
    <View
      pointerEvents="box-none"
      style={[
        tw`absolute inset-x-0 bottom-0 items-center px-2`,
        { paddingBottom: bottomMargin, paddingTop: BOTTOM_BAR_OVERHANG },
      ]}
    >
      {/* Hides the content that scrolls between the bar and the edge of the screen. */}
      <View
        style={[
          tw`absolute inset-x-0 bottom-0 bg-page`,
          { height: bottomMargin + BOTTOM_BAR_HEIGHT / 2 },
        ]}
      />
      <View
        role="tablist"
        style={[
          tw`w-full flex-row rounded-2xl border border-border bg-bar shadow-floating`,
          { height: BOTTOM_BAR_HEIGHT },
        ]}
      >
        {tabs.slice(0, 2)}
        <View style={tw`w-18`} />
        {tabs.slice(2)}
      </View>
      <Touchable
        aria-label="Log Find"
        onPress={() => runSignedIn(() => navigation.navigate('LogFind'))}
        style={[
          tw`absolute top-0 w-18 items-center justify-between pb-1.5`,
          { bottom: bottomMargin },
        ]}
      >
        <View
          style={tw`h-14 w-14 items-center justify-center rounded-full border-4 border-bar bg-pink-fill`}
        >
          <Icon name="add" size={30} color="white" />
        </View>
        <Text
          variant="micro"
          weight="medium"
          color="secondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          Log Find
        </Text>
      </Touchable>
    </View>
  );
};

export default BottomBar;
