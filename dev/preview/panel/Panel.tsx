import X from 'lucide-react-native/icons/x';
import {AppSection} from './AppSection';
import {BackendSection} from './BackendSection';
import {BillingSection} from './BillingSection';
import {ClipboardSection} from './ClipboardSection';
import {ClockSection} from './ClockSection';
import {DisplaySection} from './DisplaySection';
import {StorageSection} from './StorageSection';
import {NotificationSection} from './NotificationSection';
import {ReceiveSection} from './ReceiveSection';
import {SettingsSection} from './SettingsSection';

interface Props {
  /** Applies to narrow windows only; a wide window always shows the panel. */
  isOpen: boolean;
  onClose: () => void;
}

export function Panel({isOpen, onClose}: Props) {
  return (
    <div className="panel" data-open={isOpen}>
      <header className="panel-header">
        <div>
          <h1>Textward preview</h1>
          <p className="hint">
            The real app on a simulated Android phone. No text is really sent.
            Set it up on the phone, then receive a sample text.
          </p>
        </div>
        <button
          className="icon-button"
          aria-label="Close phone controls"
          onClick={onClose}>
          <X size={22} />
        </button>
      </header>
      <div className="panel-columns">
        <div className="panel-column">
          <ReceiveSection />
          <NotificationSection />
          <DisplaySection />
          <BackendSection />
          <BillingSection />
        </div>
        <div className="panel-column">
          <AppSection />
          <ClipboardSection />
          <SettingsSection />
          <ClockSection />
          <StorageSection />
        </div>
      </div>
    </div>
  );
}
