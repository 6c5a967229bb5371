import { AppRegistry, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../../app/App.js';
import { installBackButton } from './backButton.js';
import { device } from './device/index.js';

// FormScrollView calls this method, which react-native-web has only under its former name.
TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();

// Detaches inactive tabs, which is the default on a phone but not in a browser.
enableScreens();

installBackButton();

const PreviewApp = () => <App apiUrl={window.location.origin} device={device} />;

AppRegistry.registerComponent('ScanlineScout', () => PreviewApp);
AppRegistry.runApplication('ScanlineScout', { rootTag: document.getElementById('root') });
