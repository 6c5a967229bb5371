import SavedSearchLinkScreen from './SavedSearchLinkScreen.js';
import SavedSearchesScreen from './SavedSearchesScreen.js';

export const savedSearchesScreens = [
  { name: 'SavedSearches', component: SavedSearchesScreen },
  { name: 'SavedSearchLink', component: SavedSearchLinkScreen, path: 'saved-searches/:searchId' },
];
