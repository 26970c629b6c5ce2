import '../src/platform/native/polyfills';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/platform/native/createNativeServices';
import { createDevServices } from './app/createDevServices';
import { DevApp } from './app/DevApp';

// `npm run android` forwards port 3000 from the device to this computer.
const services = createDevServices(
  createNativeServices(Config.DEV_SERVER_URL || 'http://localhost:3000'),
);

AppRegistry.registerComponent(appName, () => () => <DevApp services={services} />);
