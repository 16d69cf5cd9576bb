import './src/polyfills';
import {backendConfig} from './src/config/backendConfig';
import {createDeviceAdapters} from './src/native/device/createDeviceAdapters';
import {createDeviceBackend} from './src/native/device/createDeviceBackend';
import {unavailableBilling} from './src/native/device/unavailableBilling';
import {
  registerCrashHandler,
  registerHeadlessTasks,
  registerRootComponent,
} from './src/registerApp';
import {createServices} from './src/services/createServices';

const services = createServices({
  ...createDeviceAdapters(),
  backend: backendConfig && createDeviceBackend(backendConfig),
  billing: unavailableBilling,
});

registerCrashHandler(services);
registerHeadlessTasks(services);
registerRootComponent(services);
