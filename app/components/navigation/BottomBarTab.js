import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';
import Badge from '../ui/Badge.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

const TAB_APPEARANCE = {
  Feed: { icon: 'home', tone: 'success' },
  Inbox: { icon: 'chatbubble-ellipses', tone: 'accent' },
  Map: { icon: 'map', tone: 'warning' },
  Profile: { icon: 'person', tone: 'purple' },
};

const BottomBarTab = ({ name, isSelected, unreadCount = 0, onPress }) => {
  const { tw } = useTheme();
  const { icon, tone } = TAB_APPEARANCE[name];

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? `${name}, ${unreadCount} unread` : name}
      onPress={onPress}
      style={tw`flex-1 items-center justify-center gap-0.5`}
    >
      <View
        style={tw.style(
          'h-7.5 w-12 items-center justify-center overflow-hidden rounded-full',
          isSelected && `bg-${tone}-soft`,
        )}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={tone} />
      </View>
      <Text
        variant="micro"
        color={isSelected ? 'primary' : 'secondary'}
        weight={isSelected ? 'bold' : 'medium'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {name}
      </Text>
      <Badge count={unreadCount} style={tw`absolute left-1/2 top-1 ml-1`} />
    </Touchable>
  );
};

export default BottomBarTab;
