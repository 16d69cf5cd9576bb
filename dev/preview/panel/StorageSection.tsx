import Database from 'lucide-react-native/icons/database';
import {Button} from '../controls/Button';
import {Section} from '../controls/Section';
import {Select} from '../controls/Select';
import {Switch} from '../controls/Switch';
import {
  PAGE_COUNT_BEFORE_HANG,
  type StoreReadFault,
} from '../runtime/createStoreReads';
import {STORAGE_FAULTS, type StorageFaultName} from '../runtime/storageFaults';
import {useSimulator} from '../SimulatorContext';

const FAULT_NAMES = Object.keys(STORAGE_FAULTS) as StorageFaultName[];

const READ_FAULT_LABELS: Record<StoreReadFault, string> = {
  none: 'Works',
  hang: `Hangs after ${PAGE_COUNT_BEFORE_HANG} pages`,
  fail: 'Fails',
};

export function StorageSection() {
  const {phone, loadInbox, resetPhone, injectStorageFault, storeReads} =
    useSimulator();

  return (
    <Section icon={Database} title="Phone storage">
      <p className="value">
        {phone.store.countRows().toLocaleString('en-US')} messages
      </p>
      <div className="row">
        <Button label="Load 0" onClick={() => loadInbox('empty')} />
        <Button label="Load 50" onClick={() => loadInbox('sample')} />
        <Button label="Load 100,000" onClick={() => loadInbox('large')} />
        <Button label="Reset phone" variant="danger" onClick={resetPhone} />
      </div>
      <Select
        label="Reading texts"
        options={READ_FAULT_LABELS}
        defaultValue="none"
        onChange={storeReads.setFault}
      />
      <Switch
        label="Storage is full"
        isOn={phone.isDiskFull()}
        onChange={phone.setDiskFull}
      />
      <div className="row">
        {FAULT_NAMES.map(name => (
          <Button
            key={name}
            label={STORAGE_FAULTS[name].label}
            onClick={() => void injectStorageFault(name)}
          />
        ))}
      </div>
    </Section>
  );
}
