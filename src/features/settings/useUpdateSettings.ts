import type {Settings} from '../../services/settings/settingsSchema';
import {useServices} from '../common/ServicesContext';
import {useRunAction} from '../common/useRunAction';

/** Returns a function that saves `changes` and shows a toast when that fails. */
export function useUpdateSettings() {
  const {settings} = useServices();
  const runAction = useRunAction();
  return (changes: Partial<Settings>) =>
    runAction('updateSettings', () => settings.update(changes));
}
