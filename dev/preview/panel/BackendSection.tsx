import Cloud from 'lucide-react-native/icons/cloud';
import {useState} from 'react';
import {Button} from '../controls/Button';
import {Section} from '../controls/Section';
import {Select} from '../controls/Select';
import type {BackendFault} from '../runtime/createPreviewBackend';
import {useSimulator} from '../SimulatorContext';

const FAULT_LABELS: Record<BackendFault, string> = {
  none: 'Works',
  serverError: 'Returns errors',
  noAnswer: 'Never answers',
  signInRefused: 'Refuses sign-in',
};

const TRIAL_AGES_IN_DAYS = [13, 15];

export function BackendSection() {
  const {backend} = useSimulator();
  const [status, setStatus] = useState('');

  function backdateTrial(dayCount: number): void {
    backend.backdateTrial(dayCount).then(
      () =>
        setStatus(
          `The trial started ${dayCount} days ago. Relaunch to see it.`,
        ),
      (error: unknown) =>
        setStatus(`The trial was not moved: ${String(error)}`),
    );
  }

  return (
    <Section icon={Cloud} title="Backend">
      <Select
        label="The backend"
        options={FAULT_LABELS}
        defaultValue={backend.getFault()}
        onChange={backend.setFault}
      />
      <div className="row">
        {TRIAL_AGES_IN_DAYS.map(dayCount => (
          <Button
            key={dayCount}
            label={`Trial began ${dayCount} days ago`}
            onClick={() => backdateTrial(dayCount)}
          />
        ))}
      </div>
      {status && <p className="hint">{status}</p>}
    </Section>
  );
}
