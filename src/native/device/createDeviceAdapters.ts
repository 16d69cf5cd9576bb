import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import type {Adapters} from '../adapters';
import NativeTextwardSms from '../NativeTextwardSms';
import {deviceClock} from './deviceClock';
import {createDeviceContacts} from './deviceContacts';
import {deviceFiles} from './deviceFiles';
import {deviceLifecycle} from './deviceLifecycle';
import {deviceLinks} from './deviceLinks';
import {deviceLogger} from './deviceLogger';
import {createDeviceNetwork} from './deviceNetwork';
import {createDeviceSqlDriver} from './deviceSqlDriver';

export function createDeviceAdapters(): Omit<Adapters, 'backend' | 'billing'> {
  return {
    sms: NativeTextwardSms,
    sql: createDeviceSqlDriver(),
    storage: AsyncStorage,
    files: deviceFiles,
    clipboard: Clipboard,
    contacts: createDeviceContacts(deviceLogger),
    network: createDeviceNetwork(),
    lifecycle: deviceLifecycle,
    links: deviceLinks,
    clock: deviceClock,
    logger: deviceLogger,
  };
}
