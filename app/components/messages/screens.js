import { notificationsScreens } from '../notifications/screens.js';
import BlockedUsersScreen from '../people/BlockedUsersScreen.js';
import ThreadScreen from './ThreadScreen.js';

export const messagesScreens = [
  {
    name: 'Thread',
    component: ThreadScreen,
    path: 'conversations/:conversationId',
    // A link to another conversation opens above this one, which keeps its typed text.
    getId: ({ params }) => params.conversationId,
    requiresAccount: true,
  },
  { name: 'BlockedUsers', component: BlockedUsersScreen, requiresAccount: true },
  ...notificationsScreens,
];
