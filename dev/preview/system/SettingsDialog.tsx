import Settings from 'lucide-react-native/icons/settings';
import type {SettingsScreen} from '../../../src/native/NativeTextwardSms';
import {AccessSwitches} from '../controls/AccessSwitches';
import {useSimulator} from '../SimulatorContext';
import {SystemDialog} from './SystemDialog';

const TITLES: Record<SettingsScreen, string> = {
  defaultApps: 'Default apps',
  application: 'App permissions',
  notifications: 'App notifications',
};

export function SettingsDialog() {
  const {device} = useSimulator().phone;
  const screen = device.getSettingsScreen();
  if (screen === null) {
    return null;
  }

  return (
    <SystemDialog
      icon={Settings}
      title={TITLES[screen]}
      actions={[{label: 'Done', onClick: device.closeSettingsScreen}]}>
      <AccessSwitches />
    </SystemDialog>
  );
}
