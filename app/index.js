import 'react-native-gesture-handler';
import { API_URL } from '@env';
import { AppRegistry } from 'react-native';
import App from './App.js';
import appManifest from './app.json';
import { createDevice } from './device/createDevice.js';

const apiUrl = API_URL.replace(/\/+$/, '');
const device = createDevice(apiUrl);

const Root = () => <App apiUrl={apiUrl} device={device} />;

AppRegistry.registerComponent(appManifest.name, () => Root);
