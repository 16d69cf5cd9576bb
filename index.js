import './src/polyfills';
import {createDeviceAdapters} from './src/native/device/createDeviceAdapters';
import {registerHeadlessTasks, registerRootComponent} from './src/registerApp';
import {createServices} from './src/services/createServices';

const services = createServices(createDeviceAdapters());

registerHeadlessTasks(services);
registerRootComponent(services);
