// Entry point of the Android debug build, selected in MainApplication.kt.
import '../../src/polyfills';
import {createDeviceAdapters} from '../../src/native/device/createDeviceAdapters';
import {createLazyBackend} from '../../src/native/firebase/createLazyBackend';
import {registerCrashHandler, registerHeadlessTasks, registerRootComponent} from '../../src/registerApp';
import {createServices} from '../../src/services/createServices';
import {getEmulatorConfig} from '../backend/emulatorConfig';
import {createFakeBilling} from '../billing.fake';
import {closeStaleConnection} from './closeStaleConnection';

closeStaleConnection();

const adapters = createDeviceAdapters();
const services = createServices({
  ...adapters,
  // The phone reaches the emulators' ports through `adb reverse`.
  backend: createLazyBackend(async () => {
    const {authPersistence} = await import('../../src/native/device/authPersistence');
    const {createEmulatorBackend} = await import('../createEmulatorBackend');
    return createEmulatorBackend(getEmulatorConfig(), authPersistence);
  }),
  billing: createFakeBilling(adapters).adapter,
});

registerCrashHandler(services);
registerHeadlessTasks(services);
registerRootComponent(services);
