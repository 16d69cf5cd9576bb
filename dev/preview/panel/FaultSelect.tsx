import {Select} from '../controls/Select';
import type {CallFault, FaultGate} from '../runtime/createFaultGate';

export function FaultSelect({label, gate}: {label: string; gate: FaultGate}) {
  const {callCountBeforeHang, setFault} = gate;
  const hangLabel =
    callCountBeforeHang === 0
      ? 'Hangs'
      : `Hangs after ${callCountBeforeHang} calls`;

  return (
    <Select<CallFault>
      label={label}
      options={{none: 'Works', hang: hangLabel, fail: 'Fails'}}
      defaultValue="none"
      onChange={setFault}
    />
  );
}
