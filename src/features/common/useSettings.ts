import {useStore} from 'zustand';
import type {Settings} from '../../services/settings/settingsSchema';
import {useServices} from './ServicesContext';

export function useSettings<Value>(
  selector: (settings: Settings) => Value,
): Value {
  return useStore(useServices().settings.store, selector);
}
