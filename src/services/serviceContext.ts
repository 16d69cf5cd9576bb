import type {Mutex} from 'async-mutex';
import type {Database} from '../database/createDatabase';
import type {Adapters} from '../native/adapters';
import type {WorkScope} from './concurrency/createWorkScope';
import type {DeviceService} from './device/createDeviceService';
import type {SettingsService} from './settings/createSettingsService';

/** What every service may use. */
export interface ServiceContext extends Adapters {
  database: Database;
  work: WorkScope;
  /** Held while the system store and the database are compared or changed together. */
  storeMutex: Mutex;
  settings: SettingsService;
  device: DeviceService;
}
