import ActivityScreen from './ActivityScreen.js';
import NotificationSettingsScreen from './NotificationSettingsScreen.js';

export const notificationsScreens = [
  {
    name: 'Activity',
    component: ActivityScreen,
    path: 'notifications/:notificationId',
    requiresAccount: true,
  },
  { name: 'NotificationSettings', component: NotificationSettingsScreen, requiresAccount: true },
];
