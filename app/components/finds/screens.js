import DraftsScreen from './DraftsScreen.js';
import LogFindScreen from './LogFindScreen.js';

export const findsScreens = [
  { name: 'LogFind', component: LogFindScreen },
  { name: 'Drafts', component: DraftsScreen },
];
