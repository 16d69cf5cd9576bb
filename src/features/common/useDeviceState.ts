import {useStore} from 'zustand';
import type {DeviceState} from '../../native/NativeTextwardSms';
import {useServices} from './ServicesContext';

export function useDeviceState<Value>(
  selector: (state: DeviceState) => Value,
): Value {
  return useStore(useServices().device.store, selector);
}
