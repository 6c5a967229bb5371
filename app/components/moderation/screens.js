import ModerationLogScreen from './ModerationLogScreen.js';
import ModerationQueueScreen from './ModerationQueueScreen.js';

export const moderationScreens = [
  { name: 'ModerationQueue', component: ModerationQueueScreen, requiresAccount: true },
  { name: 'ModerationLog', component: ModerationLogScreen, requiresAccount: true },
];
