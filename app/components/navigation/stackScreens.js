import AboutScreen from '../about/AboutScreen.js';
import { accountScreens } from '../account/screens.js';
import { catalogScreens } from '../catalog/screens.js';
import { collectionScreens } from '../collection/screens.js';
import { favoritesScreens } from '../favorites/screens.js';
import { findsScreens } from '../finds/screens.js';
import { messagesScreens } from '../messages/screens.js';
import { moderationScreens } from '../moderation/screens.js';
import { savedSearchesScreens } from '../savedSearches/screens.js';
import SetDetailScreen from '../setDetail/SetDetailScreen.js';

/** Every screen above the tabs: `{name, component, options?, getId?, path?, alias?, requiresAccount?}`. */
export const STACK_SCREENS = [
  { name: 'SetDetail', component: SetDetailScreen, path: 'sets/:setId', alias: ['s/:setId'] },
  { name: 'About', component: AboutScreen },
  ...accountScreens,
  ...catalogScreens,
  ...collectionScreens,
  ...favoritesScreens,
  ...findsScreens,
  ...messagesScreens,
  ...moderationScreens,
  ...savedSearchesScreens,
];
