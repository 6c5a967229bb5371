import CollectionScreen from './CollectionScreen.js';
import ImportScreen from './ImportScreen.js';
import MyFindsScreen from './MyFindsScreen.js';

export const collectionScreens = [
  { name: 'Collection', component: CollectionScreen, requiresAccount: true },
  { name: 'CollectionImport', component: ImportScreen, requiresAccount: true },
  { name: 'MyFinds', component: MyFindsScreen, requiresAccount: true },
];
