import { BackHandler } from 'react-native';

/** Makes the Escape key act as Android's back button, which react-native-web leaves out. */
export function installBackButton() {
  BackHandler.addEventListener = (_eventName, handler) => {
    const handleKeyUp = (event) => {
      if (event.key === 'Escape') {
        handler();
      }
    };
    // An open Modal handles Escape on the document, before it reaches the window.
    window.addEventListener('keyup', handleKeyUp);
    return { remove: () => window.removeEventListener('keyup', handleKeyUp) };
  };
}
