import './src/polyfills';
import {backendConfig} from './src/config/backendConfig';
import {createDeviceAdapters} from './src/native/device/createDeviceAdapters';
import {createDeviceBackend} from './src/native/device/createDeviceBackend';
import {installCrashHandler} from './src/native/device/installCrashHandler';
import {unavailableBilling} from './src/native/device/unavailableBilling';
import {registerHeadlessTasks, registerRootComponent} from './src/registerApp';
import {createServices} from './src/services/createServices';

const services = createServices({
  ...createDeviceAdapters(),
  backend: backendConfig && createDeviceBackend(backendConfig),
  billing: unavailableBilling,
});

installCrashHandler(ErrorUtils, services.diagnostics.recordCrash);
registerHeadlessTasks(services);
registerRootComponent(services);
