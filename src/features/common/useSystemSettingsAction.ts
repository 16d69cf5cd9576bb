import {useTranslation} from 'react-i18next';
import type {SettingsScreen} from '../../native/NativeTextwardSms';
import type {Action} from '../../shared/components/action';
import {useServices} from './ServicesContext';
import {useRunAction} from './useRunAction';

/** Returns a function that creates the action which opens `screen` of Android's settings. */
export function useSystemSettingsAction() {
  const {t} = useTranslation();
  const {device} = useServices();
  const runAction = useRunAction();

  return (screen: SettingsScreen): Action => ({
    label: t('common.access.openSettings'),
    onPress: () =>
      runAction('openSystemSettings', () => device.openSystemSettings(screen)),
  });
}
