import AsyncStorage from '@react-native-async-storage/async-storage';
import { clipboard } from './clipboard.js';
import { connectivity } from './connectivity.js';
import { documents } from './documents.js';
import { files } from './files.js';
import { location } from './location.js';
import MapView from './map/MapView.js';
import { passkeys } from './passkeys.js';
import { photos } from './photos.js';
import { push } from './push.js';
import { secureStore } from './secureStore.js';

/** The browser's equivalent of the `device` that app/index.js builds on a phone. */
export const device = {
  storage: AsyncStorage,
  secureStore,
  connectivity,
  clipboard,
  photos,
  files,
  documents,
  location,
  passkeys,
  push,
  map: { MapView },
  share: {
    async shareLink({ title, url }) {
      window.prompt(`A phone opens its share sheet for “${title}” with this link:`, url);
    },
  },
  haptics: { triggerImpact() {} },
  crashReports: { recordError: (error) => window.reportError(error) },
  system: {
    setTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    async openAppSettings() {
      window.alert('A phone opens its settings. Here, use the site settings in the address bar.');
    },
  },
};
