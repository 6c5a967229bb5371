import DraftsScreen from './DraftsScreen.js';
import LogFindScreen from './LogFindScreen.js';

export const findsScreens = [
  // A link that is shared while a form is open gets a screen of its own.
  { name: 'LogFind', component: LogFindScreen, getId: ({ params }) => params?.sharedText },
  { name: 'Drafts', component: DraftsScreen },
];
