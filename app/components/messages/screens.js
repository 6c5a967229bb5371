import { notificationsScreens } from '../notifications/screens.js';
import BlockedUsersScreen from '../people/BlockedUsersScreen.js';
import ThreadScreen from './ThreadScreen.js';

export const messagesScreens = [
  {
    name: 'Thread',
    component: ThreadScreen,
    path: 'conversations/:conversationId',
    requiresAccount: true,
  },
  { name: 'BlockedUsers', component: BlockedUsersScreen, requiresAccount: true },
  ...notificationsScreens,
];
