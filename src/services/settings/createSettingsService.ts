import type {KeyValueStorage} from '../../native/adapters';
import {
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';
import {
  SETTINGS_FORMAT_VERSION,
  settingsSchema,
  type Settings,
} from './settingsSchema';

export type SettingsService = PersistedStore<Settings>;

export function createSettingsService(
  storage: KeyValueStorage,
): SettingsService {
  return createPersistedStore(storage, {
    key: 'settings',
    version: SETTINGS_FORMAT_VERSION,
    schema: settingsSchema,
  });
}
