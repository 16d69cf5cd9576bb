import Settings from 'lucide-react-native/icons/settings';
import type {Sim} from '../../../src/native/NativeTextwardSms';
import {AccessSwitches} from '../controls/AccessSwitches';
import {Section} from '../controls/Section';
import {Switch} from '../controls/Switch';
import {useSimulator} from '../SimulatorContext';

const SECOND_SIM: Sim = {
  subscriptionId: 2,
  slotIndex: 1,
  displayName: 'Work',
  isDefault: false,
};

export function SettingsSection() {
  const {phone} = useSimulator();
  const {sims} = phone.device.getState();

  return (
    <Section icon={Settings} title="Phone settings">
      <AccessSwitches />
      <Switch
        label="Online"
        isOn={phone.isOnline()}
        onChange={phone.setOnline}
      />
      <Switch
        label="Second SIM"
        isOn={sims.length > 1}
        onChange={isOn =>
          phone.changeSystemSettings({
            sims: isOn ? [...sims, SECOND_SIM] : sims.slice(0, 1),
          })
        }
      />
      <Switch
        label="Fail the next send"
        isOn={phone.sender.getNextOutcome() === 'failed'}
        onChange={isOn => phone.sender.setNextOutcome(isOn ? 'failed' : 'sent')}
      />
    </Section>
  );
}
