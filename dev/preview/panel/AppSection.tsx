import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Circle from 'lucide-react-native/icons/circle';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useState} from 'react';
import {Button} from '../controls/Button';
import {Field} from '../controls/Field';
import {Form} from '../controls/Form';
import {Section} from '../controls/Section';
import {useSimulator} from '../SimulatorContext';
import {parseSmsLink} from './parseSmsLink';

export function AppSection() {
  const {phone, pressBack, relaunchApp} = useSimulator();
  const [link, setLink] = useState('sms:+12025550123?body=Hello');
  const isForeground = phone.isForeground();

  return (
    <Section icon={Smartphone} title="App">
      <div className="row">
        <Button label="Back" icon={ArrowLeft} onClick={pressBack} />
        <Button
          label={isForeground ? 'Home' : 'Resume'}
          icon={Circle}
          onClick={() => phone.setForeground(!isForeground)}
        />
        <Button label="Relaunch" icon={RotateCw} onClick={relaunchApp} />
      </div>
      <Form
        layout="inline-form"
        onSubmit={() => phone.launchApp(parseSmsLink(link))}>
        <Field
          label="sms: link"
          value={link}
          pattern="sms(to)?:.*"
          onChange={setLink}
        />
        <Button label="Open" />
      </Form>
    </Section>
  );
}
