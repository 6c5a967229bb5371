import { Linking } from 'react-native';
import { useToast } from '../context/ToastContext.js';

/** Returns `openLink(url)`, which opens `url` outside the app and reports a failure. */
export function useOpenLink() {
  const showToast = useToast();
  return async (url) => {
    try {
      await Linking.openURL(url);
    } catch {
      showToast("We couldn't open that link.", { tone: 'danger' });
    }
  };
}
