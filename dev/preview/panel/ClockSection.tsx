import {format} from 'date-fns/format';
import {milliseconds} from 'date-fns/milliseconds';
import Clock from 'lucide-react-native/icons/clock';
import {Button} from '../controls/Button';
import {Section} from '../controls/Section';
import {useSimulator} from '../SimulatorContext';
import {usePhoneTime} from '../usePhoneTime';

const STEPS = [
  {label: '+1 min', duration: {minutes: 1}},
  {label: '+10 min', duration: {minutes: 10}},
  {label: '+1 day', duration: {days: 1}},
  {label: '+7 days', duration: {days: 7}},
];

export function ClockSection() {
  const {advanceClock} = useSimulator();
  const time = usePhoneTime();

  return (
    <Section icon={Clock} title="Clock">
      <p className="value">{format(time, 'EEEE, MMMM d, h:mm a')}</p>
      <div className="row">
        {STEPS.map(({label, duration}) => (
          <Button
            key={label}
            label={label}
            onClick={() => advanceClock(milliseconds(duration))}
          />
        ))}
      </div>
    </Section>
  );
}
