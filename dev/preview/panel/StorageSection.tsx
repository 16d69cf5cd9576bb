import Database from 'lucide-react-native/icons/database';
import {Button} from '../controls/Button';
import {Section} from '../controls/Section';
import {Switch} from '../controls/Switch';
import {STORAGE_FAULTS, type StorageFaultName} from '../runtime/storageFaults';
import {useSimulator} from '../SimulatorContext';
import {FaultSelect} from './FaultSelect';

const FAULT_NAMES = Object.keys(STORAGE_FAULTS) as StorageFaultName[];

export function StorageSection() {
  const {phone, loadInbox, resetPhone, injectStorageFault, faultGates} =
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
      <FaultSelect label="Reading texts" gate={faultGates.storeReads} />
      <FaultSelect
        label="Reading the database"
        gate={faultGates.databaseReads}
      />
      <FaultSelect label="Writing files" gate={faultGates.fileWrites} />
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
