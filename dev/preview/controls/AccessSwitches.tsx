import {useSimulator} from '../SimulatorContext';
import {Switch} from './Switch';

const SETTINGS = [
  {field: 'isRoleHeld', label: 'Default SMS app'},
  {field: 'hasSmsPermission', label: 'SMS permission'},
  {field: 'hasContactsPermission', label: 'Contacts permission'},
  {field: 'areNotificationsEnabled', label: 'Notification permission'},
] as const;

export function AccessSwitches() {
  const {phone} = useSimulator();

  return SETTINGS.map(({field, label}) => (
    <Switch
      key={field}
      label={label}
      isOn={phone.device.getState()[field]}
      onChange={isOn => phone.changeSystemSettings({[field]: isOn})}
    />
  ));
}
