import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useUnreadMessageCount } from '../../service/conversations.js';
import { useUnreadActivityCount } from '../../service/notifications.js';
import ActivityList from '../notifications/ActivityList.js';
import Badge from '../ui/Badge.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import ConversationList from './ConversationList.js';

const SECTIONS = ['Messages', 'Activity'];

/** Switches between conversations and Activity, and opens on the one that has something unread. */
const InboxSections = () => {
  const { tw } = useTheme();
  const unreadCounts = { Messages: useUnreadMessageCount(), Activity: useUnreadActivityCount() };
  const unreadSection = SECTIONS.find((section) => unreadCounts[section] > 0);
  const [selectedSection, setSelectedSection] = useState(unreadSection ?? 'Messages');
  const isCurrentTab = useNavigationState(({ routes, index }) => routes[index].name === 'Inbox');

  // Only while another tab shows, so that the list never changes under the user.
  if (!isCurrentTab && unreadSection && unreadSection !== selectedSection) {
    setSelectedSection(unreadSection);
  }

  const renderTab = (section) => {
    const isSelected = section === selectedSection;
    const unreadCount = unreadCounts[section];
    return (
      <Touchable
        key={section}
        role="tab"
        aria-selected={isSelected}
        aria-label={unreadCount > 0 ? `${section}, ${unreadCount} unread` : section}
        onPress={() => setSelectedSection(section)}
        style={tw.style(
          'min-h-11 flex-1 flex-row items-center justify-center gap-1.5 border-b-2',
          isSelected ? 'border-accent' : 'border-transparent',
        )}
      >
        <Text
          variant="label"
          color={isSelected ? 'accent' : 'secondary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {section}
        </Text>
        <Badge count={unreadCount} />
      </Touchable>
    );
  };

  return (
    <>
      <View style={tw`-mt-px border-b border-border bg-card`}>
        <View role="tablist" style={tw`column flex-row px-4`}>
          {SECTIONS.map(renderTab)}
        </View>
      </View>
      {selectedSection === 'Messages' ? <ConversationList /> : <ActivityList />}
    </>
  );
};

export default InboxSections;
