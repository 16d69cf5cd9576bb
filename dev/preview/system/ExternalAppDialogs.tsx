import ExternalLink from 'lucide-react-native/icons/external-link';
import {useState} from 'react';
import type {ContactScreen} from '../../fakes/contacts';
import {useSimulator} from '../SimulatorContext';
import {SystemDialog} from './SystemDialog';

interface Props {
  title: string;
  /** Everything opened in that app so far, oldest first. */
  targets: string[];
}

function ExternalAppDialog({title, targets}: Props) {
  const [dismissedCount, setDismissedCount] = useState(0);
  if (targets.length === dismissedCount) {
    return null;
  }

  return (
    <SystemDialog
      icon={ExternalLink}
      title={title}
      actions={[
        {
          label: 'Back to Textward',
          onClick: () => setDismissedCount(targets.length),
        },
      ]}>
      <p>{targets.at(-1)}</p>
    </SystemDialog>
  );
}

/** Shows what the app handed to another app. No link is really opened. */
export function ExternalAppDialogs() {
  const {links, contacts} = useSimulator().phone;

  function describeScreen(screen: ContactScreen): string {
    return screen.type === 'newContact'
      ? `New contact: ${screen.phoneNumber}`
      : (contacts
          .getContacts()
          .find(({contactId}) => contactId === screen.contactId)?.name ?? '');
  }

  return (
    <>
      <ExternalAppDialog
        title="A phone opens this link"
        targets={links.getOpenedUrls()}
      />
      <ExternalAppDialog
        title="A phone opens Contacts"
        targets={contacts.getOpenedScreens().map(describeScreen)}
      />
    </>
  );
}
