// Entry point of the Android debug build, selected in MainApplication.kt.
import '../../src/polyfills';
import {createDeviceAdapters} from '../../src/native/device/createDeviceAdapters';
import {registerHeadlessTasks, registerRootComponent} from '../../src/registerApp';
import {createServices} from '../../src/services/createServices';
import {closeStaleConnection} from './closeStaleConnection';

closeStaleConnection();

const services = createServices(createDeviceAdapters());

registerHeadlessTasks(services);
registerRootComponent(services);
