import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Linking } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import { clipboard } from './clipboard.js';
import { createConnectivity } from './connectivity.js';
import { createCrashReports } from './crashReports.js';
import { documents } from './documents.js';
import { files } from './files.js';
import { location } from './location.js';
import MapView from './MapView.js';
import { passkeys } from './passkeys.js';
import { photos } from './photos.js';
import { push } from './push.js';
import { secureStore } from './secureStore.js';

async function shareLink({ title, url }) {
  await Share.open({ title, subject: title, url, failOnCancel: false });
}

/** Applies `theme` ('light', 'dark' or 'system') to pickers, keyboards and system bars. */
function setTheme(theme) {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}

/** Starts the phone's platform services and returns them as the `device` that App takes. */
export function createDevice(apiUrl) {
  return {
    storage: AsyncStorage,
    secureStore,
    connectivity: createConnectivity(apiUrl),
    clipboard,
    photos,
    files,
    documents,
    location,
    passkeys,
    share: { shareLink },
    haptics: { triggerImpact: () => HapticFeedback.trigger('impactLight') },
    push,
    crashReports: createCrashReports(),
    system: { openAppSettings: () => Linking.openSettings(), setTheme },
    map: { MapView },
  };
}
