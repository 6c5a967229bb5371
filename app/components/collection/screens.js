import CollectionScreen from './CollectionScreen.js';

export const collectionScreens = [{ name: 'Collection', component: CollectionScreen }];
