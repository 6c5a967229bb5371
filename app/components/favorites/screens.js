import FavoritesScreen from './FavoritesScreen.js';

export const favoritesScreens = [
  { name: 'Favorites', component: FavoritesScreen, requiresAccount: true },
];
