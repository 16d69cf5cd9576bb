import {
  canUseSystemStore,
  type DeviceService,
} from '../device/createDeviceService';
import {MessagingError} from './MessagingError';

/** Reads the role afresh, since it can be lost at any time. */
export async function requireRole(device: DeviceService): Promise<void> {
  if (!canUseSystemStore(await device.refresh())) {
    throw new MessagingError('roleRequired');
  }
}
