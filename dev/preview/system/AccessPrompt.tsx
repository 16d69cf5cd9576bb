import Bell from 'lucide-react-native/icons/bell';
import Contact from 'lucide-react-native/icons/contact';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {useSimulator} from '../SimulatorContext';
import {SystemDialog} from './SystemDialog';

const PERMISSION_LABELS = {grantLabel: 'Allow', denyLabel: 'Don’t allow'};

const PROMPTS = {
  role: {
    icon: MessageSquareText,
    title: 'Set Textward as your default SMS app?',
    grantLabel: 'Set as default',
    denyLabel: 'Cancel',
  },
  sms: {
    icon: MessageSquareText,
    title: 'Allow Textward to send and view SMS messages?',
    ...PERMISSION_LABELS,
  },
  contacts: {
    icon: Contact,
    title: 'Allow Textward to access your contacts?',
    ...PERMISSION_LABELS,
  },
  notifications: {
    icon: Bell,
    title: 'Allow Textward to send you notifications?',
    ...PERMISSION_LABELS,
  },
};

export function AccessPrompt() {
  const {device} = useSimulator().phone;
  const promptName = device.getOpenPrompt();
  if (promptName === null) {
    return null;
  }

  const {icon, title, grantLabel, denyLabel} = PROMPTS[promptName];
  return (
    <SystemDialog
      icon={icon}
      title={title}
      actions={[
        {label: grantLabel, onClick: () => device.answerPrompt(true)},
        {label: denyLabel, onClick: () => device.answerPrompt(false)},
      ]}
    />
  );
}
