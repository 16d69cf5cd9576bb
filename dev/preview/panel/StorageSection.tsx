import Database from 'lucide-react-native/icons/database';
import {Button} from '../controls/Button';
import {Section} from '../controls/Section';
import {useSimulator} from '../SimulatorContext';

export function StorageSection() {
  const {phone, loadInbox, resetPhone} = useSimulator();

  return (
    <Section icon={Database} title="Phone storage">
      <p className="value">
        {phone.store.countRows().toLocaleString('en-US')} messages
      </p>
      <div className="row">
        <Button label="Load 50" onClick={() => loadInbox('sample')} />
        <Button label="Load 100,000" onClick={() => loadInbox('large')} />
        <Button label="Reset phone" variant="danger" onClick={resetPhone} />
      </div>
    </Section>
  );
}
