import Screen from '../ui/Screen.js';
import ActivityList from './ActivityList.js';

/** Opens from a push that has no other screen to show. */
const ActivityScreen = () => (
  <Screen title="Activity" isGrouped>
    <ActivityList />
  </Screen>
);

export default ActivityScreen;
