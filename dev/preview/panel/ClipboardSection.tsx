import Clipboard from 'lucide-react-native/icons/clipboard';
import {Section} from '../controls/Section';
import {useSimulator} from '../SimulatorContext';

export function ClipboardSection() {
  const text = useSimulator().phone.clipboard.getText();

  return (
    <Section icon={Clipboard} title="Clipboard">
      <output className={text ? 'value' : 'hint'}>{text || 'Empty'}</output>
    </Section>
  );
}
