import CatalogScreen from './CatalogScreen.js';
import ModelDetailScreen from './ModelDetailScreen.js';
import ModelFormScreen from './ModelFormScreen.js';
import ModelRevisionsScreen from './ModelRevisionsScreen.js';

export const catalogScreens = [
  { name: 'Catalog', component: CatalogScreen },
  { name: 'ModelDetail', component: ModelDetailScreen, path: 'models/:modelId' },
  { name: 'ModelRevisions', component: ModelRevisionsScreen },
  { name: 'ModelForm', component: ModelFormScreen },
];
