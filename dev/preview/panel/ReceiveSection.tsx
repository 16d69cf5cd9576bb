import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import {useState} from 'react';
import {
  INCOMING_SAMPLES,
  type IncomingSample,
} from '../../samples/incomingSamples';
import {Button} from '../controls/Button';
import {Field} from '../controls/Field';
import {Form} from '../controls/Form';
import {Section} from '../controls/Section';
import {Switch} from '../controls/Switch';
import {useSimulator} from '../SimulatorContext';

export function ReceiveSection() {
  const {phone} = useSimulator();
  const [address, setAddress] = useState('+1 202 555 0199');
  const [body, setBody] = useState('Are we still on for lunch tomorrow?');
  const [isSecondSimSelected, setIsSecondSimSelected] = useState(false);
  const [firstSim, secondSim] = phone.device.getState().sims;
  const selectedSim = isSecondSimSelected && secondSim ? secondSim : firstSim;

  function receiveMessage({table, message}: Omit<IncomingSample, 'label'>) {
    const receive = table === 'sms' ? phone.receiveSms : phone.receiveMms;
    void receive({...message, subscriptionId: selectedSim?.subscriptionId});
  }

  return (
    <Section icon={MessageSquarePlus} title="Receive a text">
      <Form
        layout="stack"
        onSubmit={() =>
          receiveMessage({table: 'sms', message: {address, body}})
        }>
        <Field label="From" value={address} onChange={setAddress} />
        <Field label="Text" value={body} onChange={setBody} isMultiline />
        {secondSim && (
          <Switch
            label="Receive on SIM 2"
            isOn={isSecondSimSelected}
            onChange={setIsSecondSimSelected}
          />
        )}
        <Button label="Receive" variant="primary" />
      </Form>
      <div className="row samples" role="group" aria-label="Samples">
        {INCOMING_SAMPLES.map(sample => (
          <Button
            key={sample.label}
            label={sample.label}
            onClick={() => receiveMessage(sample)}
          />
        ))}
      </div>
    </Section>
  );
}
