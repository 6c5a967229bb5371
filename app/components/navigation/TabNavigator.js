import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ProfileScreen from '../account/ProfileScreen.js';
import FeedScreen from '../feed/FeedScreen.js';
import MapScreen from '../map/MapScreen.js';
import InboxScreen from '../messages/InboxScreen.js';
import BottomBar from './BottomBar.js';

const Tabs = createBottomTabNavigator();

function renderBottomBar({ state, navigation }) {
  return <BottomBar state={state} navigation={navigation} />;
}

const TabNavigator = () => (
  <Tabs.Navigator tabBar={renderBottomBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Feed" component={FeedScreen} />
    <Tabs.Screen name="Inbox" component={InboxScreen} />
    <Tabs.Screen name="Map" component={MapScreen} />
    <Tabs.Screen name="Profile" component={ProfileScreen} />
  </Tabs.Navigator>
);

export default TabNavigator;
