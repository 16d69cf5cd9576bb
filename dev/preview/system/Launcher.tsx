import {format} from 'date-fns/format';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useSimulator} from '../SimulatorContext';
import {usePhoneTime} from '../usePhoneTime';

export function Launcher() {
  const {phone} = useSimulator();
  const time = usePhoneTime();
  if (phone.isForeground()) {
    return null;
  }

  return (
    <div className="system-overlay home-screen">
      <p>
        <strong>{format(time, 'h:mm')}</strong>
        {format(time, 'EEEE, MMMM d')}
      </p>
      <button onClick={() => phone.setForeground(true)}>
        <span className="launcher-icon">
          <ShieldCheck size={32} />
        </span>
        Textward
      </button>
    </div>
  );
}
