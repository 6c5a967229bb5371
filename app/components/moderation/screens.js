import ModerationQueueScreen from './ModerationQueueScreen.js';

export const moderationScreens = [{ name: 'ModerationQueue', component: ModerationQueueScreen }];
