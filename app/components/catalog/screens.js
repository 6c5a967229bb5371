import CatalogScreen from './CatalogScreen.js';
import ModelDetailScreen from './ModelDetailScreen.js';
import ModelFormScreen from './ModelFormScreen.js';
import ModelRevisionsScreen from './ModelRevisionsScreen.js';
import ModelSetsScreen from './ModelSetsScreen.js';

export const catalogScreens = [
  { name: 'Catalog', component: CatalogScreen },
  { name: 'ModelDetail', component: ModelDetailScreen, path: 'models/:modelId' },
  { name: 'ModelSets', component: ModelSetsScreen },
  { name: 'ModelRevisions', component: ModelRevisionsScreen },
  { name: 'ModelForm', component: ModelFormScreen },
];
