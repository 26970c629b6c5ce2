import './src/platform/native/polyfills';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/platform/native/createNativeServices';

if (!Config.SERVER_URL) {
  throw new Error('SERVER_URL was not set in .env when the app was built');
}
const services = createNativeServices(Config.SERVER_URL);

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
