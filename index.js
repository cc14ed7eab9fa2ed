import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { getAppStore } from './src/redux/store';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices();

// The store subscribes to reminder events. It starts here because Android
// delivers them to a headless process in which no component is mounted.
getAppStore(services);

const DeviceApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => DeviceApp);
