import isEqual from 'fast-deep-equal';
import {createStore} from 'zustand/vanilla';
import type {
  DeviceState,
  PermissionName,
  SettingsScreen,
  Spec,
} from '../../native/NativeTextwardSms';

export type DeviceService = ReturnType<typeof createDeviceService>;

const UNREAD_DEVICE_STATE: DeviceState = {
  isRoleAvailable: true,
  isRoleHeld: false,
  hasSmsPermission: false,
  hasContactsPermission: false,
  areNotificationsEnabled: false,
  regionCode: '',
  is24HourClock: false,
  sims: [],
};

/** Play policy allows the SMS permissions to be used only while the role is held. */
export function canUseSystemStore(state: DeviceState): boolean {
  return state.isRoleHeld && state.hasSmsPermission;
}

export function createDeviceService(sms: Spec) {
  const store = createStore(() => UNREAD_DEVICE_STATE);

  async function refresh(): Promise<DeviceState> {
    const state = await sms.getDeviceState();
    if (!isEqual(state, store.getState())) {
      store.setState(state);
    }
    return state;
  }

  return {
    store,
    refresh,

    /** Asks for the role and, once it is granted, for each permission. Resolves to whether it is held. */
    async becomeDefaultApp(): Promise<boolean> {
      if (await sms.requestRole()) {
        await sms.requestPermission('sms');
        await sms.requestPermission('contacts');
        await sms.requestPermission('notifications');
      }
      return (await refresh()).isRoleHeld;
    },

    async requestPermission(permission: PermissionName): Promise<boolean> {
      const isGranted = await sms.requestPermission(permission);
      await refresh();
      return isGranted;
    },

    openSystemSettings: (screen: SettingsScreen) =>
      sms.openSystemSettings(screen),
    consumeLaunchRequest: () => sms.consumeLaunchRequest(),

    onLaunchRequest(listener: () => void) {
      const subscription = sms.onLaunchRequest(listener);
      return () => subscription.remove();
    },
  };
}
