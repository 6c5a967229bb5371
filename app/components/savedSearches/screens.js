import SavedSearchLinkScreen from './SavedSearchLinkScreen.js';
import SavedSearchesScreen from './SavedSearchesScreen.js';

export const savedSearchesScreens = [
  { name: 'SavedSearches', component: SavedSearchesScreen, requiresAccount: true },
  { name: 'SavedSearchLink', component: SavedSearchLinkScreen, path: 'saved-searches/:searchId' },
];
