import BlockedUsersScreen from './BlockedUsersScreen.js';
import ThreadScreen from './ThreadScreen.js';

export const messagesScreens = [
  { name: 'Thread', component: ThreadScreen },
  { name: 'BlockedUsers', component: BlockedUsersScreen },
];
